import type { Recording } from '../../recording/startRecording';
import type { AppLifecycle } from '../../utils/AppLifecycle';
import { waitUntil } from '../../utils/waitUntil';
import type { StartResult } from '../CommandResults';
import type { Commands } from '../createCommands';

import { createRequestFilter, isRequestStale } from './createRequestFilter';
import { describeResult } from './describeResult';
import {
  parseRemoteRequest,
  type RemoteRequest,
  type RemoteRequestHandler,
  type RemoteResult,
  type RemoteTrigger,
} from './RemoteRequest';

export type RequestHandlerDependencies = {
  services: { appLifecycle: AppLifecycle };
  recording: Pick<Recording, 'sessionStore'>;
  commands: Commands;
};

/** The system opens the app for a start from these triggers, but the request can arrive first. */
const APP_OPENING_TRIGGERS: RemoteTrigger[] = ['voice', 'shortcut'];

/** `onResult` receives the result of each request that was run. */
export function createRequestHandler(
  { services: { appLifecycle }, recording: { sessionStore }, commands }: RequestHandlerDependencies,
  onResult: (request: RemoteRequest, result: RemoteResult) => void,
): RemoteRequestHandler {
  const acceptRequest = createRequestFilter();
  const isAppVisible = () => appLifecycle.getState() !== 'background';

  async function startCapture(trigger: RemoteTrigger): Promise<StartResult> {
    // Neither platform starts the microphone in the background. Only an interruption can resume there.
    const { state, interruptionReason } = sessionStore.getState();
    if (!isAppVisible() && (state === 'idle' || interruptionReason === 'recovered')) {
      return { status: 'needsForeground' };
    }
    const result = await commands.startCapture(trigger);
    if (result.status !== 'started' && result.status !== 'resumed') return result;

    await waitUntil(() => !sessionStore.getState().isStarting, sessionStore.subscribe);
    const hasNoSamples = sessionStore.getState().state === 'interrupted';
    return hasNoSamples ? { status: 'microphoneUnavailable' } : result;
  }

  function runCommand({ command }: RemoteRequest, trigger: RemoteTrigger): Promise<RemoteResult> {
    switch (command) {
      case 'start':
        return startCapture(trigger);
      case 'stop':
        return commands.stopCapture();
      case 'save':
        return commands.saveClip(trigger);
      case 'marker':
        return commands.addMarker();
    }
  }

  return async (payload, trigger) => {
    const request = parseRemoteRequest(payload);
    if (!request || !acceptRequest(request)) return null;

    if (request.command === 'start' && APP_OPENING_TRIGGERS.includes(trigger)) {
      await waitUntil(isAppVisible, appLifecycle.addStateListener);
      // If the app did not open, opening it later must not start the microphone.
      if (isRequestStale(request)) return null;
    }

    const result = await runCommand(request, trigger);
    onResult(request, result);
    return { requestId: request.requestId, ...describeResult(result) };
  };
}
