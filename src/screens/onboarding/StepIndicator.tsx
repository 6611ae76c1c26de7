import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useColors';

type Props = { stepIndex: number; stepCount: number };

export function StepIndicator({ stepIndex, stepCount }: Props) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { step: stepIndex + 1, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingBottom: 10, flexDirection: 'row', justifyContent: 'center', gap: 8 },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.unplayedBarColor },
  currentDot: { width: 20, backgroundColor: colors.tintColor },
}));
