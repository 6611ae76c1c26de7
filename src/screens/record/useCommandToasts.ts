import { router } from 'expo-router';
import { useEffect } from 'react';

import type { SaveResult, StartRefusal } from '../../commands/CommandResults';
import { useCommandEvents } from '../../commands/useCommandEvents';
import { showToast, type ToastContent } from '../../components/toast/showToast';
import { formatDuration } from '../../i18n/formatDuration';
import { i18next } from '../../i18n/i18n';
import { useRuntime } from '../../RuntimeContext';

const t = i18next.getFixedT(null, ['record', 'common']);

/** Shows the result of every command as a toast, whichever trigger sent it. Call it once. */
export function useCommandToasts(): void {
  const { permissions, remoteControl } = useRuntime();

  useCommandEvents(({ type, trigger, result }) => {
    if (type === 'save') return showToast(describeSave(result));
    // The Record screen asks this question in a dialog.
    if (result.status === 'needsBufferDecision' && trigger === 'screen') return;
    showToast(describeStartRefusal(result, permissions.openSystemSettings));
  });

  useEffect(
    () =>
      remoteControl.addNoticeListener(({ isSuccess, message }) =>
        showToast({ tone: isSuccess ? 'success' : 'info', title: message }),
      ),
    [remoteControl],
  );
}

function describeSave(result: SaveResult): ToastContent {
  const failure = { tone: 'error', title: t('toasts.saveFailed') } as const;
  switch (result.status) {
    case 'saved':
      return {
        tone: 'success',
        title: t('toasts.saved'),
        message: t(`toasts.savedDetail.${result.captureStatus}`, {
          length: formatDuration(result.clip.durationMs),
        }),
        action: { label: t('common:view'), onPress: () => router.push(`/clip/${result.clip.id}`) },
      };
    case 'failed':
      return { ...failure, message: t('toasts.saveFailedMessage') };
    case 'notRecording':
      return { tone: 'info', title: t('toasts.notRecording') };
    default:
      return { ...failure, message: t(`toasts.reasons.${result.status}`) };
  }
}

function describeStartRefusal(refusal: StartRefusal, openSettings: () => void): ToastContent {
  const failure = { tone: 'error', title: t('toasts.startFailed') } as const;
  if (refusal.status !== 'permissionDenied') {
    return { ...failure, message: t(`toasts.reasons.${refusal.status}`) };
  }
  return {
    ...failure,
    message: t(`toasts.reasons.${refusal.permission}`),
    action: { label: t('common:tabs.settings'), onPress: openSettings },
  };
}
