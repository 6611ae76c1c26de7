import { matchLocale } from '../../../src/transcription/matchLocale';
import type {
  SourceFile,
  SupportedLocales,
  TimedText,
  Transcriber,
  TranscriptionFailureReason,
  TranscriptionOptions,
  TranscriptionProgress,
  TranscriptionResult,
} from '../../../src/transcription/Transcriber';

export const FAKE_SEGMENTS: TimedText[] = [
  { startMs: 1_000, endMs: 4_000, text: 'Let’s plan the spring tour.' },
  { startMs: 12_000, endMs: 16_500, text: 'The budget has to cover the van.' },
  { startMs: 21_000, endMs: 24_000, text: 'I will confirm the venue.' },
];

export type HeldJob = {
  reportProgress: (progress: TranscriptionProgress) => void;
  finishJob: () => void;
};

/** Returns `segments` for every file in a supported language. */
export class FakeTranscriber implements Transcriber {
  locales: SupportedLocales = { installed: ['en-US', 'de-DE'], downloadable: ['fr-FR'] };
  segments = FAKE_SEGMENTS;
  failureReason: TranscriptionFailureReason | null = null;
  readonly receivedFiles: SourceFile[] = [];
  private receiveHeldJob: ((job: HeldJob) => void) | null = null;

  listLocales = async () => this.locales;

  /** Resolves when the next job starts. That job runs until `finishJob` or its cancellation. */
  holdNextJob(): Promise<HeldJob> {
    return new Promise((resolve) => (this.receiveHeldJob = resolve));
  }

  async transcribeFile(
    file: SourceFile,
    { language, signal, onProgress }: TranscriptionOptions,
  ): Promise<TranscriptionResult> {
    this.receivedFiles.push(file);
    const { receiveHeldJob } = this;
    this.receiveHeldJob = null;
    if (receiveHeldJob) {
      await new Promise<void>((finishJob) => {
        signal.addEventListener('abort', () => finishJob());
        receiveHeldJob({ reportProgress: onProgress, finishJob });
      });
    }
    if (signal.aborted) return { status: 'cancelled' };
    if (!matchLocale(language, this.locales)) return { status: 'unsupported' };
    if (this.failureReason) return { status: 'failed', reason: this.failureReason };
    return { status: 'done', segments: this.segments.map((segment) => ({ ...segment, language })) };
  }
}
