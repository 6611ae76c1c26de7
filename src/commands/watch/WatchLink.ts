import type { RemoteCommand, RemoteReply, RemoteRequestHandler } from '../remote/RemoteRequest';

import type { WatchCommand, WatchRequest, WatchResult } from './watchMessages';

/** The phone's end of the link. Each function resolves with null for a stale or duplicate request. */
export type WatchLink = Record<
  WatchCommand,
  (request: WatchRequest) => Promise<WatchResult | null>
>;

/** The refusals that the user can resolve only in the phone app. */
const PHONE_ONLY_STATUSES: RemoteReply['status'][] = [
  'needsBufferDecision',
  'permissionDenied',
  'premiumRequired',
];

export function createWatchLink(handleRemoteRequest: RemoteRequestHandler): WatchLink {
  async function runCommand(command: RemoteCommand, request: WatchRequest) {
    const reply = await handleRemoteRequest({ ...request, command }, 'watch');
    return reply && getWatchResult(reply);
  }

  return {
    startCapture: (request) => runCommand('start', request),
    stopCapture: (request) => runCommand('stop', request),
    saveClip: (request) => runCommand('save', request),
    // Every reply carries the status.
    getRecorderStatus: async () => ({ outcome: 'succeeded', message: '' }),
  };
}

function getWatchResult({ status, isSuccess, message }: RemoteReply): WatchResult {
  if (isSuccess) return { outcome: 'succeeded', message };
  if (status === 'notRecording') return { outcome: 'notRecording', message };
  // The watch's own prompt says the same as this message.
  if (status === 'needsForeground') return { outcome: 'requiresPhone', message: '' };
  return { outcome: PHONE_ONLY_STATUSES.includes(status) ? 'requiresPhone' : 'failed', message };
}
