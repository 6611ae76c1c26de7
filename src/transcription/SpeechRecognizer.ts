import type { SupportedLocales, TimedText } from './Transcriber';

export const RECOGNITION_SAMPLE_RATE = 16_000;

/** A mono 16-bit WAV file at `RECOGNITION_SAMPLE_RATE`, under a minute long. */
export type AudioChunk = { path: string; durationMs: number };

export class SpeechRecognizerError extends Error {
  constructor(
    readonly code: 'unsupported' | 'languageDownload' | 'microphonePermission' | 'recognition',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** One platform recognizer. It never sends audio to a server or changes the audio session. */
export type SpeechRecognizer = {
  listLocales: () => Promise<SupportedLocales>;
  installLocale: (locale: string, signal: AbortSignal) => Promise<void>;
  /** Resolves with words or phrases in order, timed from the start of `chunk`. */
  recognizeChunk: (chunk: AudioChunk, locale: string, signal: AbortSignal) => Promise<TimedText[]>;
};
