import { createMemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { MediaError, type MediaEngine } from '../media/MediaEngine';
import { TEMPORARY_DIRECTORY } from '../storage/paths';

import { createTranscriber } from './createTranscriber';
import { SpeechRecognizerError, type SpeechRecognizer } from './SpeechRecognizer';
import type { SupportedLocales, TranscriptionProgress } from './Transcriber';

/** 80 s of sound with a pause around 40 s. */
const FILE = {
  path: 'clips/talk.mp4',
  durationMs: 80_000,
  peaks: new Uint8Array(1_600).fill(120).fill(0, 796, 804),
};

function createRecognizer(locales: SupportedLocales) {
  return jest.mocked<SpeechRecognizer>({
    listLocales: jest.fn(async () => locales),
    installLocale: jest.fn(async () => undefined),
    recognizeChunk: jest.fn(async () => [{ text: 'Hello there', startMs: 500, endMs: 1_500 }]),
  });
}

function createFixture() {
  const fileStore = createMemoryFileStore();
  const recognizer = createRecognizer({ installed: ['en-US'], downloadable: ['fr-FR'] });
  const fallbackRecognizer = createRecognizer({ installed: ['en-US', 'nl-NL'], downloadable: [] });
  const exportPcm = jest.fn<Promise<void>, Parameters<MediaEngine['exportPcm']>>(
    async (_plan, outputPath) => fileStore.writeBytes(outputPath, new Uint8Array(44)),
  );
  const transcriber = createTranscriber({
    recognizers: [recognizer, fallbackRecognizer],
    mediaEngine: { exportPcm },
    fileStore,
  });
  const controller = new AbortController();
  const progress: TranscriptionProgress[] = [];
  const transcribeFile = (language = 'en-US') =>
    transcriber.transcribeFile(FILE, {
      language,
      signal: controller.signal,
      onProgress: (update) => progress.push(update),
    });
  return {
    fileStore,
    recognizer,
    fallbackRecognizer,
    exportPcm,
    controller,
    progress,
    transcribeFile,
  };
}

test('the times of each chunk are offset to the timeline of the file', async () => {
  const result = await createFixture().transcribeFile();

  expect(result).toEqual({
    status: 'done',
    segments: [
      { text: 'Hello there', startMs: 500, endMs: 1_500, language: 'en-US' },
      { text: 'Hello there', startMs: 40_500, endMs: 41_500, language: 'en-US' },
    ],
  });
});

test('each chunk is exported as 16 kHz mono', async () => {
  const { exportPcm, transcribeFile } = createFixture();

  await transcribeFile();

  const [plan, , options] = exportPcm.mock.calls[1];
  expect(plan.sources).toEqual([
    { kind: 'file', path: FILE.path, ranges: [{ startMs: 40_000, endMs: 80_000 }] },
  ]);
  expect(options).toMatchObject({ sampleRate: 16_000, channelCount: 1 });
});

test('a language that is not installed is downloaded before the first chunk', async () => {
  const { recognizer, progress, transcribeFile } = createFixture();

  await transcribeFile('fr-CA');

  expect(recognizer.installLocale).toHaveBeenCalledWith('fr-FR', expect.anything());
  expect(progress).toEqual([
    { phase: 'downloadingLanguage' },
    { phase: 'transcribing', fraction: 0 },
    { phase: 'transcribing', fraction: 0.5 },
  ]);
});

test('a language that the first recognizer lacks goes to the next one', async () => {
  const { recognizer, fallbackRecognizer, transcribeFile } = createFixture();

  await transcribeFile('nl-NL');

  expect(recognizer.recognizeChunk).not.toHaveBeenCalled();
  expect(fallbackRecognizer.recognizeChunk).toHaveBeenCalledTimes(2);
});

test('no audio is exported for an unsupported language', async () => {
  const { exportPcm, transcribeFile } = createFixture();

  expect(await transcribeFile('is-IS')).toEqual({ status: 'unsupported' });
  expect(exportPcm).not.toHaveBeenCalled();
});

test('cancellation stops before the next chunk', async () => {
  const { recognizer, controller, transcribeFile } = createFixture();
  recognizer.recognizeChunk.mockImplementation(async () => {
    controller.abort();
    return [];
  });

  expect(await transcribeFile()).toEqual({ status: 'cancelled' });
  expect(recognizer.recognizeChunk).toHaveBeenCalledTimes(1);
});

test('a failed chunk leaves no temporary file', async () => {
  const { fileStore, recognizer, transcribeFile } = createFixture();
  recognizer.recognizeChunk.mockRejectedValue(new SpeechRecognizerError('recognition', 'busy'));

  expect(await transcribeFile()).toEqual({ status: 'failed', reason: 'recognition' });
  expect(fileStore.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
});

test.each(['missingFile', 'insufficientStorage'] as const)(
  'the media error %s is the reason of the failure',
  async (code) => {
    const { exportPcm, transcribeFile } = createFixture();
    exportPcm.mockRejectedValue(new MediaError(code, code));

    expect(await transcribeFile()).toEqual({ status: 'failed', reason: code });
  },
);
