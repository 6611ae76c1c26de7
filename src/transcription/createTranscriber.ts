import { MediaError, type MediaEngine } from '../media/MediaEngine';
import { NO_EFFECTS, type TimeRange } from '../media/RenderPlan';
import type { FileStore } from '../storage/FileStore';
import { getTemporaryPath } from '../storage/paths';
import { throwIfAborted } from '../utils/abortSignal';
import { clampNumber } from '../utils/clampNumber';

import { groupWords, splitIntoWords } from './groupWords';
import { matchLocale, type LocaleMatch } from './matchLocale';
import { planChunks } from './planChunks';
import {
  RECOGNITION_SAMPLE_RATE,
  SpeechRecognizerError,
  type SpeechRecognizer,
} from './SpeechRecognizer';
import type {
  SourceFile,
  TimedText,
  Transcriber,
  TranscriptionOptions,
  TranscriptionResult,
} from './Transcriber';

type Dependencies = {
  /** In order of preference. */
  recognizers: readonly SpeechRecognizer[];
  mediaEngine: Pick<MediaEngine, 'exportPcm'>;
  fileStore: FileStore;
};

type RecognizerMatch = LocaleMatch & { recognizer: SpeechRecognizer };

const CHUNK_PATH = getTemporaryPath('speech-chunk.wav');

/** Transcribes files of any length with recognizers that accept about a minute at a time. */
export function createTranscriber(dependencies: Dependencies): Transcriber {
  const { recognizers, mediaEngine, fileStore } = dependencies;

  async function findRecognizer(language: string): Promise<RecognizerMatch | null> {
    for (const recognizer of recognizers) {
      const match = matchLocale(language, await recognizer.listLocales());
      if (match) return { ...match, recognizer };
    }
    return null;
  }

  /** Resolves with words on the file's timeline. */
  async function recognizeRange(
    path: string,
    range: TimeRange,
    { recognizer, locale }: RecognizerMatch,
    signal: AbortSignal,
  ): Promise<TimedText[]> {
    const durationMs = range.endMs - range.startMs;
    const getFileTimeMs = (timeMs: number) => range.startMs + clampNumber(timeMs, 0, durationMs);
    try {
      await mediaEngine.exportPcm(
        { sources: [{ kind: 'file', path, ranges: [range] }], effects: NO_EFFECTS },
        CHUNK_PATH,
        { sampleRate: RECOGNITION_SAMPLE_RATE, channelCount: 1, signal },
      );
      throwIfAborted(signal);
      const chunk = { path: CHUNK_PATH, durationMs };
      const phrases = await recognizer.recognizeChunk(chunk, locale, signal);
      return phrases.flatMap(({ text, startMs, endMs }) =>
        splitIntoWords({ text, startMs: getFileTimeMs(startMs), endMs: getFileTimeMs(endMs) }),
      );
    } finally {
      fileStore.deletePath(CHUNK_PATH);
    }
  }

  async function recognizeFile(
    file: SourceFile,
    { language, signal, onProgress }: TranscriptionOptions,
  ): Promise<TranscriptionResult> {
    const match = await findRecognizer(language);
    if (!match) return { status: 'unsupported' };
    throwIfAborted(signal);

    if (!match.isInstalled) {
      onProgress({ phase: 'downloadingLanguage' });
      await match.recognizer.installLocale(match.locale, signal);
    }

    const words: TimedText[] = [];
    for (const range of planChunks(file.peaks, file.durationMs)) {
      onProgress({ phase: 'transcribing', fraction: range.startMs / file.durationMs });
      words.push(...(await recognizeRange(file.path, range, match, signal)));
      throwIfAborted(signal);
    }
    const segments = groupWords(words).map((segment) => ({ ...segment, language: match.locale }));
    return { status: 'done', segments };
  }

  return {
    listLocales: async () => {
      const lists = await Promise.all(recognizers.map((recognizer) => recognizer.listLocales()));
      return {
        installed: lists.flatMap((list) => list.installed),
        downloadable: lists.flatMap((list) => list.downloadable),
      };
    },
    transcribeFile: (file, options) =>
      recognizeFile(file, options).catch((error) => getErrorResult(error, options.signal)),
  };
}

function getErrorResult(error: unknown, signal: AbortSignal): TranscriptionResult {
  if (signal.aborted) return { status: 'cancelled' };
  if (error instanceof SpeechRecognizerError) {
    const { code } = error;
    return code === 'unsupported' ? { status: code } : { status: 'failed', reason: code };
  }
  if (error instanceof MediaError) {
    const { code } = error;
    if (code === 'missingFile' || code === 'insufficientStorage') {
      return { status: 'failed', reason: code };
    }
  }
  return { status: 'failed', reason: 'recognition' };
}
