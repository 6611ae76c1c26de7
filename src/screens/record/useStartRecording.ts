import { useTranslation } from 'react-i18next';

import { useTierLimits } from '../../billing/useTierLimits';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { formatPosition } from '../../i18n/formatDuration';
import { useRuntime } from '../../RuntimeContext';

import { useVideoConsent } from './useVideoConsent';

/** Returns a function that asks what a start needs, then starts. Refusals become toasts. */
export function useStartRecording(): () => Promise<void> {
  const { t } = useTranslation(['record', 'common']);
  const { commands, recording } = useRuntime();
  const { maximumClipSec } = useTierLimits();
  const dialogs = useDialogs();
  const confirmVideoConsent = useVideoConsent();

  function askAboutStaleBuffer() {
    const saveableMs = Math.min(recording.liveStore.getState().bufferedMs, maximumClipSec * 1000);
    return dialogs.chooseButton({
      title: t('dialogs.staleBuffer.title'),
      message: t('dialogs.staleBuffer.message'),
      buttons: [
        {
          value: 'save',
          label: t('dialogs.staleBuffer.save', { length: formatPosition(saveableMs) }),
        },
        { value: 'discard', label: t('common:discard'), variant: 'destructive' },
        { value: null, label: t('common:cancel'), variant: 'neutral' },
      ],
    });
  }

  return async () => {
    const isVideo = recording.sessionStore.getState().mode === 'video';
    if (isVideo && !(await confirmVideoConsent())) return;
    const { status } = await commands.startCapture('screen');
    if (status !== 'needsBufferDecision') return;
    const staleBuffer = await askAboutStaleBuffer();
    if (staleBuffer) await commands.startCapture('screen', { staleBuffer });
  };
}
