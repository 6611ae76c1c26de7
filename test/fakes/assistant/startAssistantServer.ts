import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

import { createCloudAssistant, type HttpFetch } from '../../../src/assistant/createCloudAssistant';

type ReceivedRequest = {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
};

export type AssistantServer = Awaited<ReturnType<typeof startAssistantServer>>;

/** Node's own `fetch`. The test's global is Expo's, whose native module is a stub under Jest. */
const nodeFetch: HttpFetch = runInThisContext('fetch');

/** A real HTTP server on loopback, and the app's cloud client for it. */
export async function startAssistantServer() {
  const requests: ReceivedRequest[] = [];
  let receiveResponse = (_response: ServerResponse) => {};
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    receiveResponse(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;

  return {
    requests,
    cloudAssistant: createCloudAssistant(`http://127.0.0.1:${port}/assistant`, nodeFetch),
    /** Resolves with the response to the next request, for the test to write. */
    waitForRequest: () => new Promise<ServerResponse>((resolve) => (receiveResponse = resolve)),
    closeServer: () => {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
