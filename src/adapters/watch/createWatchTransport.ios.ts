import { watchEvents } from 'react-native-watch-connectivity';

import type { WatchTransport } from '../../commands/watch/WatchTransport';

export function createWatchTransport(): WatchTransport {
  return {
    setRequestHandler: (handleRequest) => {
      watchEvents.addListener('message', async (requestFields, sendReply) => {
        // The watch app sends every request with a reply handler.
        if (sendReply) sendReply(await handleRequest(requestFields));
      });
    },
  };
}
