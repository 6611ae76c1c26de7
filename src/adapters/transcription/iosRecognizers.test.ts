import { AppleTranscription } from '@react-native-ai/apple';

import { createMemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

import { createRecognizers } from './createRecognizers.ios';

// Results and rejections follow AppleTranscriptionImpl.swift and AppleTranscription.mm.

jest.mock('@react-native-ai/apple', () => ({
  AppleTranscription: { prepare: jest.fn(), transcribe: jest.fn() },
}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('../../../modules/speech-locales', () => ({
  SpeechLocalesModule: { listOnDeviceDictationLocales: async () => ['nl-NL'] },
}));

const { prepare, transcribe } = jest.mocked(AppleTranscription);
const { signal } = new AbortController();
const CHUNK = { path: 'temporary/chunk.wav', durationMs: 9_000 };
const fileStore = createMemoryFileStore();
const [analyzer, dictation] = createRecognizers(fileStore);

beforeEach(() => {
  fileStore.writeBytes(CHUNK.path, Uint8Array.of(9, 1, 2, 9).subarray(1, 3));
  prepare.mockReset().mockResolvedValue();
  transcribe.mockReset().mockResolvedValue({
    segments: [{ text: 'Hello there.', startSecond: 0.5, endSecond: 1.25 }],
    duration: 9,
  });
});

test('the times of the analyzer are converted to milliseconds', async () => {
  expect(await analyzer.recognizeChunk(CHUNK, 'en-US', signal)).toEqual([
    { text: 'Hello there.', startMs: 500, endMs: 1_250 },
  ]);
});

test('the analyzer receives exactly the bytes of the file', async () => {
  await analyzer.recognizeChunk(CHUNK, 'en-US', signal);

  expect([...new Uint8Array(transcribe.mock.calls[0][0])]).toEqual([1, 2]);
});

test.each([
  ['Locale not supported: is-IS', 'unsupported'],
  ['Assets not supported for locale: is_IS', 'unsupported'],
  ['Not available on this platform', 'unsupported'],
  ['Failed to prepare assets: The Internet connection appears to be offline.', 'languageDownload'],
])('the preparation error "%s" becomes %s', async (message, code) => {
  prepare.mockRejectedValue(new Error(message));

  await expect(analyzer.installLocale('is-IS', signal)).rejects.toMatchObject({ code });
});

test('dictation offers only the locales that have an on-device model', async () => {
  expect(await dictation.listLocales()).toEqual({ installed: ['nl-NL'], downloadable: [] });
});
