import { wearLinkModule } from '../../../modules/wear-link';
import type { WatchTransport } from '../../commands/watch/WatchTransport';

export function createWatchTransport(): WatchTransport {
  return {
    setRequestHandler: (handleRequest) => {
      wearLinkModule.addListener('onRequest', async ({ replyId, requestJson }) => {
        const replyFields = await handleRequest(parseJsonOrNull(requestJson));
        wearLinkModule.sendReply(replyId, JSON.stringify(replyFields));
      });
    },
  };
}

function parseJsonOrNull(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
