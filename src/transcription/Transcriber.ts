import type { TimeRange } from '../media/RenderPlan';

export type TimedText = TimeRange & { text: string };

export type RecognizedSegment = TimedText & { language: string };

/** BCP 47 tags of the locales that the device can recognize without a server. */
export type SupportedLocales = { installed: string[]; downloadable: string[] };

/** `peaks` has the format of `media/peaks.ts`. */
export type SourceFile = { path: string; durationMs: number; peaks: Uint8Array };

export type TranscriptionProgress =
  { phase: 'downloadingLanguage' } | { phase: 'transcribing'; fraction: number };

export type TranscriptionOptions = {
  /** A BCP 47 tag. */
  language: string;
  signal: AbortSignal;
  onProgress: (progress: TranscriptionProgress) => void;
};

export type TranscriptionFailureReason =
  | 'languageDownload'
  | 'microphonePermission'
  | 'missingFile'
  | 'insufficientStorage'
  | 'recognition';

export type TranscriptionResult =
  | { status: 'done'; segments: RecognizedSegment[] }
  | { status: 'unsupported' }
  | { status: 'failed'; reason: TranscriptionFailureReason }
  | { status: 'cancelled' };

/** Speech to text on the device. It runs one `transcribeFile` call at a time. */
export type Transcriber = {
  listLocales: () => Promise<SupportedLocales>;
  transcribeFile: (file: SourceFile, options: TranscriptionOptions) => Promise<TranscriptionResult>;
};
