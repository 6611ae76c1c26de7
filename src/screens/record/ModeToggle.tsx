import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDialogs } from '../../components/dialogs/useDialogs';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/toast/showToast';
import { usePremiumGate } from '../../components/usePremiumGate';
import type { RecordingMode } from '../../recording/RecorderSession';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';

import { useVideoConsent } from './useVideoConsent';

export function ModeToggle() {
  const { t } = useTranslation(['record', 'common']);
  const { commands, permissions } = useRuntime();
  const { mode } = useRecorderSession();
  const dialogs = useDialogs();
  const videoGate = usePremiumGate('video');
  const confirmVideoConsent = useVideoConsent();

  async function switchMode(nextMode: RecordingMode): Promise<void> {
    // A switch during a recording starts the camera at once.
    if (nextMode === 'video' && !(await confirmVideoConsent())) return;
    const { status } = await commands.switchMode(nextMode);
    if (status === 'permissionDenied') {
      showToast({
        tone: 'error',
        title: t('toasts.cameraDenied'),
        message: t('toasts.reasons.camera'),
        action: { label: t('common:tabs.settings'), onPress: permissions.openSystemSettings },
      });
    }
    if (status !== 'needsConfirmation') return;
    const isConfirmed = await dialogs.confirmAction({
      title: t('dialogs.switchMode.title', { mode: t(`common:modes.${nextMode}`) }),
      message: t('dialogs.switchMode.message'),
      confirmLabel: t('dialogs.switchMode.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await commands.switchMode(nextMode, { discardsBuffer: true });
  }

  return (
    <SegmentedControl
      label={t('modeLabel')}
      segments={[
        { value: 'audio', label: t('common:modes.audio') },
        { value: 'video', label: t('common:modes.video'), isLocked: videoGate.isLocked },
      ]}
      selectedValue={mode}
      onSelect={(nextMode) => {
        if (nextMode === 'audio') void switchMode(nextMode);
        else videoGate.runWhenUnlocked(() => void switchMode(nextMode));
      }}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({ toggle: { width: 208, alignSelf: 'center' } });
