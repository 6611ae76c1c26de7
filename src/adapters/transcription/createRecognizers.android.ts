import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { FileStore } from '../../storage/FileStore';
import { SpeechRecognizerError, type SpeechRecognizer } from '../../transcription/SpeechRecognizer';
import type { SupportedLocales } from '../../transcription/Transcriber';
import { rejectOnAbort, waitForDelay } from '../../utils/abortSignal';

import { runRecognitionSession } from './runRecognitionSession';

const DOWNLOAD_POLL_INTERVAL_MS = 3_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;
/** `SpeechRecognizer.ERROR_LANGUAGE_NOT_SUPPORTED`, as the library reports it. */
const LANGUAGE_NOT_SUPPORTED_CODE = 'error_12';

/** Both lists are empty before Android 13, and without an on-device recognizer. */
async function listLocales(): Promise<SupportedLocales> {
  // Without a service package, the library asks the on-device recognizer.
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return {
    installed: installedLocales,
    downloadable: locales.filter((locale) => !installedLocales.includes(locale)),
  };
}

function throwDownloadError(cause: { code?: string }): never {
  const code = cause.code === LANGUAGE_NOT_SUPPORTED_CODE ? 'unsupported' : 'languageDownload';
  throw new SpeechRecognizerError(code, `The model download failed: code=${cause.code}`, { cause });
}

/** The download call can resolve when Android has only shown its dialog or scheduled the work. */
async function installLocale(locale: string, signal: AbortSignal): Promise<void> {
  const request = ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
  await rejectOnAbort(request.catch(throwDownloadError), signal);
  for (let elapsedMs = 0; elapsedMs < DOWNLOAD_TIMEOUT_MS; elapsedMs += DOWNLOAD_POLL_INTERVAL_MS) {
    if ((await listLocales()).installed.includes(locale)) return;
    await waitForDelay(DOWNLOAD_POLL_INTERVAL_MS, signal);
  }
  throw new SpeechRecognizerError(
    'languageDownload',
    `locale=${locale} was not installed within ${DOWNLOAD_TIMEOUT_MS} ms`,
  );
}

export function createRecognizers(fileStore: FileStore): SpeechRecognizer[] {
  return [
    {
      listLocales,
      installLocale,
      recognizeChunk: ({ path, durationMs }, locale, signal) =>
        runRecognitionSession({ uri: fileStore.getUri(path), durationMs, locale, signal }),
    },
  ];
}
