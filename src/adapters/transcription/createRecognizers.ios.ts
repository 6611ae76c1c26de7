import { AppleTranscription } from '@react-native-ai/apple';

import { SpeechLocalesModule } from '../../../modules/speech-locales';
import type { FileStore } from '../../storage/FileStore';
import { SpeechRecognizerError, type SpeechRecognizer } from '../../transcription/SpeechRecognizer';
import { rejectOnAbort } from '../../utils/abortSignal';

import { runRecognitionSession } from './runRecognitionSession';

/** The library rejects with one code for every failure, so only its messages tell them apart. */
const UNSUPPORTED_MESSAGE = /Locale not supported|Assets not supported|Not available on this/;

function throwPreparationError(cause: unknown): never {
  const code = UNSUPPORTED_MESSAGE.test(String(cause)) ? 'unsupported' : 'languageDownload';
  throw new SpeechRecognizerError(code, `AppleTranscription.prepare: ${String(cause)}`, { cause });
}

/** SpeechAnalyzer, from iOS 26. It has no server mode. */
function createAnalyzerRecognizer(fileStore: FileStore): SpeechRecognizer {
  return {
    listLocales: () => SpeechLocalesModule.listAnalyzerLocales(),
    installLocale: (locale, signal) =>
      rejectOnAbort(AppleTranscription.prepare(locale).catch(throwPreparationError), signal),
    // The library cannot cancel, so a cancelled job ends after the current chunk.
    recognizeChunk: async (chunk, locale) => {
      // Resolves at once unless the system has removed the assets since they were listed.
      await AppleTranscription.prepare(locale).catch(throwPreparationError);
      // The library reads a whole ArrayBuffer, and the bytes can be a view of a larger one.
      const { buffer } = (await fileStore.readBytes(chunk.path)).slice();
      const { segments } = await AppleTranscription.transcribe(buffer, locale);
      return segments.map(({ text, startSecond, endSecond }) => ({
        text,
        startMs: startSecond * 1000,
        endMs: endSecond * 1000,
      }));
    },
  };
}

/** SFSpeechRecognizer, for older systems and for languages that SpeechAnalyzer lacks. */
function createDictationRecognizer(fileStore: FileStore): SpeechRecognizer {
  return {
    listLocales: async () => ({
      installed: await SpeechLocalesModule.listOnDeviceDictationLocales(),
      downloadable: [],
    }),
    installLocale: async (locale) => {
      throw new SpeechRecognizerError('unsupported', `Only iOS can install locale=${locale}`);
    },
    recognizeChunk: ({ path, durationMs }, locale, signal) =>
      runRecognitionSession({ uri: fileStore.getUri(path), durationMs, locale, signal }),
  };
}

export function createRecognizers(fileStore: FileStore): SpeechRecognizer[] {
  return [createAnalyzerRecognizer(fileStore), createDictationRecognizer(fileStore)];
}
