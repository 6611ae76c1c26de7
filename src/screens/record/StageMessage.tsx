import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useIosAnnouncement } from '../../components/useIosAnnouncement';
import { useRuntime } from '../../RuntimeContext';

import type { StageMessageContent } from './useStageMessage';

export function StageMessage({ title, message, needsSettings }: StageMessageContent) {
  const { t } = useTranslation();
  const { openSystemSettings } = useRuntime().permissions;
  useIosAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.message}>
      <AppText variant="headline" isCentered>
        {title}
      </AppText>
      <AppText variant="callout" color="secondaryLabelColor" isCentered style={styles.text}>
        {message}
      </AppText>
      {needsSettings && (
        <Button
          variant="tinted"
          isCompact
          label={t('openSettings')}
          onPress={openSystemSettings}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 20, paddingVertical: 12, alignItems: 'center', gap: 4 },
  text: { maxWidth: 310 },
  button: { marginTop: 6 },
});
