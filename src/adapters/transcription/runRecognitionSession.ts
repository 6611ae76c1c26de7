import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionResult,
} from 'expo-speech-recognition';

import {
  RECOGNITION_SAMPLE_RATE,
  SpeechRecognizerError,
} from '../../transcription/SpeechRecognizer';
import type { TimedText } from '../../transcription/Transcriber';

export const SESSION_TIMEOUT_MS = 180_000;
/** iOS sends no `end` event after it fails to create its recognizer. */
export const END_EVENT_TIMEOUT_MS = 2_000;

/** These end a session that reached silence. They are not failures. */
const SILENCE_ERRORS: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechRecognizerError['code']>> =
  {
    'language-not-supported': 'unsupported',
    'service-not-allowed': 'unsupported',
    // The library checks the microphone permission for a file too.
    'not-allowed': 'microphonePermission',
  };

/** Android's ERROR_INSUFFICIENT_PERMISSIONS, which the library names `service-not-allowed`. */
const ANDROID_PERMISSION_ERROR_CODE = 9;

type Session = { uri: string; durationMs: number; locale: string; signal: AbortSignal };

function createRecognizerError({ error, message, code }: ExpoSpeechRecognitionErrorEvent) {
  const errorCode =
    code === ANDROID_PERMISSION_ERROR_CODE ? 'microphonePermission' : ERROR_CODES[error];
  return new SpeechRecognizerError(errorCode ?? 'recognition', `${error}: ${message}`);
}

function getTimedTexts(results: ExpoSpeechRecognitionResult[], durationMs: number): TimedText[] {
  if (results.some((result) => result.segments.length === 0)) {
    // Android 13 has no word times.
    const text = results.map((result) => result.transcript).join(' ');
    return [{ text, startMs: 0, endMs: durationMs }];
  }
  // From iOS 18, the last result can repeat the words of the result before it.
  const words = new Map<string, TimedText>();
  const segments = results.flatMap((result) => result.segments);
  for (const { segment, startTimeMillis, endTimeMillis } of segments) {
    const word = { text: segment, startMs: startTimeMillis, endMs: endTimeMillis };
    words.set(`${word.startMs} ${word.text}`, word);
  }
  return [...words.values()];
}

/**
 * Recognizes one WAV file with expo-speech-recognition, which opens neither the microphone nor the
 * audio session for a file. Its events are global, so the promise settles only when the session has
 * ended: a late `end` event would otherwise end the next session.
 */
export function runRecognitionSession(session: Session): Promise<TimedText[]> {
  const { uri, durationMs, locale, signal } = session;
  return new Promise((resolve, reject) => {
    const results: ExpoSpeechRecognitionResult[] = [];
    let failure: ExpoSpeechRecognitionErrorEvent | null = null;
    // The library answers `abort` with an `aborted` error and an `end` event.
    const abortSession = () => ExpoSpeechRecognitionModule.abort();
    let timeoutId = setTimeout(abortSession, SESSION_TIMEOUT_MS);

    function finishSession(): void {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortSession);
      subscriptions.forEach((subscription) => subscription.remove());
      if (failure) reject(createRecognizerError(failure));
      else resolve(getTimedTexts(results, durationMs));
    }

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', (event) => {
        const result = event.results.at(0);
        if (event.isFinal && result?.transcript.trim()) results.push(result);
      }),
      ExpoSpeechRecognitionModule.addListener('error', (event) => {
        if (!SILENCE_ERRORS.includes(event.error)) failure ??= event;
        clearTimeout(timeoutId);
        timeoutId = setTimeout(finishSession, END_EVENT_TIMEOUT_MS);
      }),
      ExpoSpeechRecognitionModule.addListener('end', finishSession),
    ];
    signal.addEventListener('abort', abortSession);

    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: false,
      maxAlternatives: 1,
      addsPunctuation: true,
      audioSource: { uri, sampleRate: RECOGNITION_SAMPLE_RATE, audioChannels: 1 },
    });
  });
}
