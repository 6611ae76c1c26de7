import {
  createErrorEvent,
  createResultEvent,
  FakeSpeechRecognitionModule,
  type NativeEvent,
} from '../../../test/fakes/transcription/FakeSpeechRecognitionModule';

import {
  END_EVENT_TIMEOUT_MS,
  runRecognitionSession,
  SESSION_TIMEOUT_MS,
} from './runRecognitionSession';

// The event sequences follow ExpoSpeechService.kt and ExpoSpeechRecognitionModule.swift.

let mockModule: FakeSpeechRecognitionModule;
jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockModule;
  },
}));

const START_EVENTS: NativeEvent[] = [['audiostart'], ['start']];
const END_EVENTS: NativeEvent[] = [['audioend'], ['end']];
const HELLO_EVENT = createResultEvent('Hello', [['Hello', 100, 400]]);
const AGAIN_EVENT = createResultEvent(' again', [['again', 3_000, 3_400]]);
const HELLO = { text: 'Hello', startMs: 100, endMs: 400 };
const AGAIN = { text: 'again', startMs: 3_000, endMs: 3_400 };

function runSession(events: NativeEvent[], signal = new AbortController().signal) {
  mockModule.sessionEvents = events;
  return runRecognitionSession({
    uri: 'file:///a.wav',
    durationMs: 9_000,
    locale: 'en-US',
    signal,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockModule = new FakeSpeechRecognitionModule();
});

test('a session requires on-device recognition and reads the file, not the microphone', async () => {
  await runSession(END_EVENTS);

  expect(mockModule.startOptions).toMatchObject({
    requiresOnDeviceRecognition: true,
    audioSource: { uri: 'file:///a.wav', sampleRate: 16_000, audioChannels: 1 },
  });
});

test.each<[string, NativeEvent[]]>([
  ['Android 14 segment results', [HELLO_EVENT, ['nomatch'], AGAIN_EVENT]],
  [
    'Android results that end in a no-match error',
    [HELLO_EVENT, AGAIN_EVENT, ['nomatch'], createErrorEvent('no-speech')],
  ],
  [
    'iOS 17 with one final result',
    [
      createResultEvent('Hello again', [
        ['Hello', 100, 400],
        ['again', 3_000, 3_400],
      ]),
    ],
  ],
  [
    'iOS 18 with an empty last result',
    [HELLO_EVENT, AGAIN_EVENT, ['result', { isFinal: true, results: [] }]],
  ],
  ['iOS 18 with a repeated last result', [HELLO_EVENT, AGAIN_EVENT, AGAIN_EVENT]],
  [
    'an interim result',
    [createResultEvent('Hell', [['Hell', 0, 0]], false), HELLO_EVENT, AGAIN_EVENT],
  ],
])('each word is returned once for %s', async (_name, events) => {
  expect(await runSession([...START_EVENTS, ...events, ...END_EVENTS])).toEqual([HELLO, AGAIN]);
});

test('Android 13 results without word times span the chunk', async () => {
  const events = [createResultEvent('Hello'), createResultEvent('again'), ...END_EVENTS];

  expect(await runSession(events)).toEqual([{ text: 'Hello again', startMs: 0, endMs: 9_000 }]);
});

test('a chunk without speech has no words', async () => {
  const events = [...START_EVENTS, createErrorEvent('no-speech'), ...END_EVENTS];

  expect(await runSession(events)).toEqual([]);
});

test.each([
  ['language-not-supported', 'unsupported'],
  ['service-not-allowed', 'unsupported'],
  ['not-allowed', 'microphonePermission'],
  ['busy', 'recognition'],
])('the error %s rejects with %s', async (error, code) => {
  await expect(runSession([createErrorEvent(error), ['end']])).rejects.toMatchObject({ code });
});

test('a permission error of Android is not reported as an unsupported language', async () => {
  const errorEvent: NativeEvent = ['error', { error: 'service-not-allowed', message: '', code: 9 }];

  await expect(runSession([errorEvent, ...END_EVENTS])).rejects.toMatchObject({
    code: 'microphonePermission',
  });
});

test('an error without an end event still rejects', async () => {
  const result = runSession([createErrorEvent('audio-capture')]).catch((error) => error);

  await jest.advanceTimersByTimeAsync(END_EVENT_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'recognition' });
});

test('a session that never ends is aborted', async () => {
  const result = runSession(START_EVENTS).catch((error) => error);

  await jest.advanceTimersByTimeAsync(SESSION_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'recognition' });
});

test('the end event of a cancelled session does not end the next one', async () => {
  const controller = new AbortController();
  const cancelledSession = runSession(START_EVENTS, controller.signal);

  controller.abort();
  await expect(cancelledSession).rejects.toThrow('aborted');

  expect(await runSession([...START_EVENTS, HELLO_EVENT, ...END_EVENTS])).toEqual([HELLO]);
});

test('a finished session leaves no listener or timer', async () => {
  await runSession([HELLO_EVENT, ...END_EVENTS]);

  expect(mockModule.emitter.eventNames()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});
