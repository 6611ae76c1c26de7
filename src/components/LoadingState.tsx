import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../theme/useColors';

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.secondaryLabelColor}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1, padding: 24 } });
