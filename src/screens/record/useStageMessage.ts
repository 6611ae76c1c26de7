import { useTranslation } from 'react-i18next';

import { formatPosition } from '../../i18n/formatDuration';
import { usePermissionStatus } from '../../permissions/usePermissionStatus';
import { getDisplayState, isCaptureActive } from '../../recording/getDisplayState';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';

export type StageMessageContent = { title: string; message: string; needsSettings?: boolean };

/** Explains why nothing is being recorded. Returns null during a capture. */
export function useStageMessage(): StageMessageContent | null {
  const { t } = useTranslation('record');
  const session = useRecorderSession();
  const { liveStore } = useRuntime().recording;
  const isMicrophoneDenied = usePermissionStatus('microphone') === 'denied';
  const cameraStatus = usePermissionStatus('camera');
  const isVideo = session.mode === 'video';
  const isCameraDenied = isVideo && cameraStatus === 'denied';
  const displayState = getDisplayState(session);
  if (isCaptureActive(displayState)) return null;

  if (isMicrophoneDenied || isCameraDenied) {
    const key = isMicrophoneDenied ? 'stage.microphoneDenied' : 'stage.cameraDenied';
    return { title: t(`${key}.title`), message: t(`${key}.message`), needsSettings: true };
  }
  // The buffer does not grow outside a capture, so this needs no subscription.
  const length = formatPosition(liveStore.getState().bufferedMs);
  const { interruptionReason: reason, hasBuffer } = session;
  if (reason) {
    const messageKey = reason === 'storageFull' ? 'storageFullMessage' : 'interruptedMessage';
    return {
      title: t(`stage.interruptions.${reason}`),
      message: hasBuffer
        ? t(`stage.${messageKey}`, { length })
        : t('stage.emptyInterruptedMessage'),
    };
  }
  if (hasBuffer) {
    return { title: t('stage.stopped.title'), message: t('stage.stopped.message', { length }) };
  }
  const key =
    isVideo && cameraStatus === 'undetermined' ? 'stage.cameraUndetermined' : 'stage.ready';
  return { title: t(`${key}.title`), message: t(`${key}.message`) };
}
