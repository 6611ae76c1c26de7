import type { WatchCommand, WatchReplyFields } from '../../../src/commands/watch/watchMessages';
import type { WatchRequestHandler } from '../../../src/commands/watch/WatchTransport';

/** Stands in for the watch and its radio. Messages cross it as JSON, as they do on Wear OS. */
export function createFakeWatchTransport() {
  let handleRequest: WatchRequestHandler | null = null;
  let requestCount = 0;

  async function sendFields(requestFields: unknown): Promise<WatchReplyFields> {
    if (!handleRequest) throw new Error('sendFields requires a started runtime');
    const replyFields = await handleRequest(JSON.parse(JSON.stringify(requestFields)));
    return JSON.parse(JSON.stringify(replyFields));
  }

  return {
    setRequestHandler: (handler: WatchRequestHandler) => {
      handleRequest = handler;
    },
    sendFields,
    /** Sends a new, well-formed request. */
    sendCommand: (command: WatchCommand) =>
      sendFields({ command, requestId: `watch-${++requestCount}`, sentAt: Date.now() }),
  };
}
