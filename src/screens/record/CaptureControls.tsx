import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useDialogs } from '../../components/dialogs/useDialogs';
import { ICONS } from '../../components/icons';
import { showToast } from '../../components/toast/showToast';
import { getDisplayState, isCaptureActive } from '../../recording/getDisplayState';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';

import { RecordButton } from './RecordButton';
import { SideButton } from './SideButton';
import { useStartRecording } from './useStartRecording';

const FINISH_ICON = { ios: 'stop.fill', solidPath: 'M6 6h12v12H6z' } as const;

export function CaptureControls({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation(['record', 'common']);
  const { commands, recording } = useRuntime();
  const dialogs = useDialogs();
  const session = useRecorderSession();
  const startRecording = useStartRecording();
  const displayState = getDisplayState(session);
  const isCapturing = isCaptureActive(displayState);
  const idleAction = displayState === 'interrupted' ? 'resume' : 'start';

  async function addMarker(): Promise<void> {
    if ((await commands.addMarker()).status !== 'added') return;
    // In audio mode the flag on the waveform confirms it.
    if (session.mode === 'video') showToast({ tone: 'info', title: t('markerAdded') });
    else AccessibilityInfo.announceForAccessibility(t('markerAdded'));
  }

  async function discardBuffer(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('dialogs.discard.title'),
      message: t('dialogs.discard.message'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    // A hands-free start can replace the buffer while the dialog is open.
    const { isStarting, bufferStartedAt } = recording.sessionStore.getState();
    const isSameBuffer = !isStarting && bufferStartedAt === session.bufferStartedAt;
    if (isConfirmed && isSameBuffer) await commands.discardBuffer();
  }

  function getLeadingButtonProps() {
    if (displayState === 'stopped') {
      return { label: t('common:discard'), icon: ICONS.delete, onPress: discardBuffer };
    }
    if (displayState === 'interrupted') {
      return { label: t('buttons.finish'), icon: FINISH_ICON, onPress: commands.stopCapture };
    }
    const disabled = !session.hasBuffer;
    return { label: t('buttons.marker'), icon: ICONS.marker, disabled, onPress: addMarker };
  }

  return (
    <View style={styles.row}>
      <SideButton {...getLeadingButtonProps()} isCompact={isCompact} />
      <RecordButton
        action={isCapturing ? 'stop' : idleAction}
        size={isCompact ? 64 : 78}
        onPress={isCapturing ? commands.stopCapture : startRecording}
      />
      <SideButton
        label={t('buttons.rewind')}
        icon={ICONS.rewind}
        disabled={!session.hasBuffer}
        isCompact={isCompact}
        onPress={() => router.navigate('/rewind')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingBottom: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
  },
});
