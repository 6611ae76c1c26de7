import { formatSpokenDuration } from '../../i18n/formatDuration';
import { i18next } from '../../i18n/i18n';

import type { RemoteReply, RemoteResult } from './RemoteRequest';

const SUCCESS_STATUSES: RemoteResult['status'][] = [
  'started',
  'resumed',
  'alreadyRecording',
  'stopped',
  'added',
  'saved',
];

function getMessage(result: RemoteResult): string {
  switch (result.status) {
    case 'saved':
      return i18next.t(`handsFree:replies.saved.${result.captureStatus}`, {
        length: formatSpokenDuration(result.clip.durationMs),
      });
    case 'permissionDenied':
      return i18next.t(`handsFree:replies.permissionDenied.${result.permission}`);
    default:
      return i18next.t(`handsFree:replies.${result.status}`);
  }
}

export function describeResult(result: RemoteResult): Omit<RemoteReply, 'requestId'> {
  const { status } = result;
  return { status, isSuccess: SUCCESS_STATUSES.includes(status), message: getMessage(result) };
}
