import type {
  RemoteCommand,
  RemoteRequestHandler,
  RemoteTrigger,
} from '../../../src/commands/remote/RemoteRequest';

export function createFakeRemoteRequestSource() {
  let handleRequest: RemoteRequestHandler = async () => null;
  let requestCount = 0;
  return {
    setRequestHandler: (handler: RemoteRequestHandler) => {
      handleRequest = handler;
    },
    /** Sends a new, well-formed request. */
    sendCommand: (command: RemoteCommand, trigger: RemoteTrigger) =>
      handleRequest(
        { requestId: `request-${++requestCount}`, sentAt: Date.now(), command },
        trigger,
      ),
  };
}
