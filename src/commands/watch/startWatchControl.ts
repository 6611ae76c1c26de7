import { i18next } from '../../i18n/i18n';
import type { Recording } from '../../recording/startRecording';
import type { RemoteControl } from '../remote/startRemoteControl';

import { createWatchLink } from './WatchLink';
import {
  decodeWatchRequest,
  encodeWatchReply,
  type WatchRecorderStatus,
  type WatchResult,
} from './watchMessages';
import type { WatchTransport } from './WatchTransport';

type Dependencies = {
  services: { watchTransport: WatchTransport };
  recording: Pick<Recording, 'sessionStore' | 'liveStore'>;
  remoteControl: Pick<RemoteControl, 'handleRequest'>;
};

/** Replies to every request from the watch, including one that is ignored. */
export function startWatchControl({ services, recording, remoteControl }: Dependencies): void {
  const watchLink = createWatchLink(remoteControl.handleRequest);

  function readStatus(): WatchRecorderStatus {
    const { state, defaultClipSec } = recording.sessionStore.getState();
    return {
      state: state === 'saving' ? 'recording' : state,
      // The watch cannot save the buffer that remains after a stop.
      bufferedMs: state === 'idle' ? 0 : recording.liveStore.getState().bufferedMs,
      clipLengthSec: defaultClipSec,
    };
  }

  async function runRequest(requestFields: unknown): Promise<WatchResult> {
    const request = decodeWatchRequest(requestFields);
    const result = request && (await watchLink[request.command](request).catch(() => null));
    return result ?? { outcome: 'failed', message: i18next.t('handsFree:replies.requestFailed') };
  }

  services.watchTransport.setRequestHandler(async (requestFields) =>
    encodeWatchReply(await runRequest(requestFields), readStatus()),
  );
}
