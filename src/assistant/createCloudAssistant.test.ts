import { once } from 'node:events';

import {
  startAssistantServer,
  type AssistantServer,
} from '../../test/fakes/assistant/startAssistantServer';

import { CLOUD_TIMEOUT_MS, parseAssistantEndpoint } from './createCloudAssistant';

const TRANSCRIPT = { text: 'Wir brauchen einen größeren Bus.', language: 'de-DE' };

let server: AssistantServer;
let controller: AbortController;

function createOptions() {
  return { signal: controller.signal, onProgress: () => undefined };
}

beforeEach(async () => {
  server = await startAssistantServer();
  controller = new AbortController();
});

afterEach(async () => {
  jest.useRealTimers();
  await server.closeServer();
});

test.each([
  ['suggestTitle', 'title', 'Größerer Bus'],
  ['summarizeTranscript', 'summary', 'Der Bus ist zu klein.'],
  ['listActionItems', 'actionItems', ['Bus mieten']],
] as const)('%s posts the task %s and reads that field', async (method, task, expected) => {
  const result = server.cloudAssistant[method](TRANSCRIPT, createOptions());

  (await server.waitForRequest()).end(JSON.stringify({ [task]: expected }));

  expect(await result).toEqual(expected);
  expect(JSON.parse(server.requests[0].body)).toEqual({ task, transcript: TRANSCRIPT.text });
});

test('a redirect is not followed', async () => {
  const result = server.cloudAssistant.suggestTitle(TRANSCRIPT, createOptions());

  (await server.waitForRequest()).writeHead(307, { Location: '/elsewhere' }).end();

  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
  expect(server.requests.map(({ url }) => url)).toEqual(['/assistant']);
});

test('an oversized reply is rejected before its end, and its connection is closed', async () => {
  const result = server.cloudAssistant.suggestTitle(TRANSCRIPT, createOptions());
  const response = await server.waitForRequest();
  const closeEvent = once(response, 'close');

  response.write(' '.repeat(100_000));

  await expect(result).rejects.toMatchObject({ code: 'invalidReply' });
  await closeEvent;
});

test('the timeout also covers a body that stalls', async () => {
  jest.useFakeTimers();
  const result = server.cloudAssistant.suggestTitle(TRANSCRIPT, createOptions());
  const response = await server.waitForRequest();
  await new Promise((resolve) => response.write('{"title":', resolve));

  jest.advanceTimersByTime(CLOUD_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('cancellation closes the connection', async () => {
  const result = server.cloudAssistant.suggestTitle(TRANSCRIPT, createOptions());
  const closeEvent = once(await server.waitForRequest(), 'close');

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  await closeEvent;
});

test.each([
  ['https://assistant.example/v1', 'https://assistant.example/v1'],
  ['http://assistant.example/v1', null],
  ['assistant.example', null],
  [undefined, null],
])('the configured endpoint %s is read as %s', (value, expected) => {
  expect(parseAssistantEndpoint(value)).toBe(expected);
});
