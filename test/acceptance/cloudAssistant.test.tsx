import { act, screen } from '@testing-library/react-native';
import type { ServerResponse } from 'node:http';

import { CLOUD_TIMEOUT_MS, MAXIMUM_REPLY_BYTES } from '../../src/assistant/createCloudAssistant';
import {
  startAssistantServer,
  type AssistantServer,
} from '../fakes/assistant/startAssistantServer';
import type { TestClipOptions } from '../helpers/addTestClip';
import { flushUpdates } from '../helpers/renderApp';
import { renderClipTab } from '../helpers/renderClipTab';
import type { TestRuntime } from '../helpers/startTestRuntime';
import { pressControl } from '../helpers/userActions';

const TRANSCRIPT_SEGMENTS = [
  { startMs: 0, endMs: 900, text: 'We need a van.', language: 'en-US' },
  { startMs: 1_000, endMs: 1_900, text: 'I will ask Sam.', language: 'en-US' },
];
const SUMMARIZED_CLIP = { summary: 'Earlier summary', summarySource: 'device' } as const;

let server: AssistantServer;

beforeEach(async () => {
  jest.useRealTimers();
  server = await startAssistantServer();
});

afterEach(() => server.closeServer());

/** The device has no model, and the configured endpoint is the loopback server. */
function renderAssistant(options: { clip?: TestClipOptions; cloudFallback?: boolean } = {}) {
  return renderClipTab('assistant', {
    clip: { transcriptSegments: TRANSCRIPT_SEGMENTS, ...options.clip },
    settings: { cloudFallback: options.cloudFallback ?? true },
    prepareServices: (services) => {
      services.deviceAssistant.availability = 'unavailable';
      services.cloudAssistant = server.cloudAssistant;
    },
  });
}

/** Taps Summarize, lets `answerRequest` play the server, and waits for the end of the task. */
async function summarizeClip(
  { runtime, clipId }: { runtime: TestRuntime; clipId: string },
  answerRequest: (response: ServerResponse) => unknown,
): Promise<void> {
  const response = server.waitForRequest();
  await pressControl('button', 'Summarize');
  const taskEnd = new Promise<void>((resolve) =>
    runtime.assistant.store.subscribe((state) => !state[clipId]?.job && resolve()),
  );
  await act(async () => {
    await answerRequest(await response);
    await taskEnd;
  });
  await flushUpdates();
}

test('acceptance 8: offline, Summarize shows an error and stores no summary', async () => {
  const { services, readClip } = await renderAssistant();
  act(() => services.networkMonitor.setOnline(false));

  await pressControl('button', 'Summarize');

  expect(screen.getByText('Couldn’t summarize')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect((await readClip())?.summary).toBeNull();
  expect(server.requests).toEqual([]);
});

test('a cloud summary says that it was made in the cloud', async () => {
  const app = await renderAssistant();

  await summarizeClip(app, (response) => response.end('{"summary": "They need a van."}'));

  expect(screen.getByText('They need a van.')).toBeOnTheScreen();
  expect(screen.getByText('Summary · made in the cloud')).toBeOnTheScreen();
});

test('the request holds the task and the text, and no audio or identifier', async () => {
  const app = await renderAssistant();

  await summarizeClip(app, (response) => response.end('{"summary": "They need a van."}'));

  const [{ method, url, headers, body }] = server.requests;
  expect({ method, url, body }).toEqual({
    method: 'POST',
    url: '/assistant',
    body: '{"task":"summary","transcript":"We need a van.\\nI will ask Sam."}',
  });
  expect(JSON.stringify(headers)).not.toMatch(new RegExp(`cookie|authorization|${app.clipId}`));
});

test('nothing is sent without the opt-in', async () => {
  const { runtime, clipId, readClip } = await renderAssistant({ cloudFallback: false });

  await act(() => runtime.assistant.runTask(clipId, 'summary'));

  expect(server.requests).toEqual([]);
  expect((await readClip())?.summary).toBeNull();
});

test.each<[string, (response: ServerResponse) => unknown, RegExp]>([
  ['a timeout', () => jest.advanceTimersByTimeAsync(CLOUD_TIMEOUT_MS), /took too long/],
  ['a refusal', (response) => response.writeHead(429).end('{"summary": "No"}'), /turned down/],
  ['a dropped connection', (response) => response.destroy(), /couldn’t be reached/],
  ['a reply that is not JSON', (response) => response.end('<html>'), /couldn’t be used/],
  ['a reply of the wrong type', (response) => response.end('{"summary": 3}'), /couldn’t be used/],
  [
    'an oversized reply',
    (response) => response.end(`{"summary": "Valid"}${' '.repeat(MAXIMUM_REPLY_BYTES)}`),
    /couldn’t be used/,
  ],
])('%s shows a toast and keeps the stored summary', async (_name, answerRequest, message) => {
  const app = await renderAssistant({ clip: SUMMARIZED_CLIP });

  await summarizeClip(app, answerRequest);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await app.readClip()).toMatchObject(SUMMARIZED_CLIP);
});
