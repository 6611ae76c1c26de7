import { matchLocale } from '../../../src/transcription/matchLocale';
import type {
  RecognizedSegment,
  SourceFile,
  SupportedLocales,
  Transcriber,
  TranscriptionFailureReason,
  TranscriptionOptions,
  TranscriptionResult,
} from '../../../src/transcription/Transcriber';
import { waitForDelay } from '../../../src/utils/abortSignal';
import { SAMPLE_CLIP_IDS, UNTRANSCRIBED_SAMPLE_SEGMENTS } from '../../samples/sampleClipData';
import transcripts from '../../samples/speech/transcripts.json';

const STEP_COUNT = 5;

const SEGMENTS_BY_CLIP_ID: Record<string, RecognizedSegment[] | undefined> = {
  [SAMPLE_CLIP_IDS.tourPlanning]: transcripts.tourPlanning,
  [SAMPLE_CLIP_IDS.podcastOpening]: transcripts.podcastOpening,
  [SAMPLE_CLIP_IDS.studioIdea]: UNTRANSCRIBED_SAMPLE_SEGMENTS,
};

/** Knows what is said in the sample clips. A browser cannot transcribe any other clip on the device. */
export class SampleTranscriber implements Transcriber {
  locales: SupportedLocales = {
    installed: ['en-US', 'es-ES'],
    downloadable: ['en-GB', 'fr-FR', 'de-DE', 'it-IT', 'ja-JP', 'pt-BR'],
  };
  failureReason: TranscriptionFailureReason | null = null;
  stepDurationMs = 400;

  listLocales = async () => this.locales;

  async transcribeFile(
    { path }: SourceFile,
    { language, signal, onProgress }: TranscriptionOptions,
  ): Promise<TranscriptionResult> {
    const clipId = Object.values(SAMPLE_CLIP_IDS).find((id) => path.includes(id));
    const match = matchLocale(language, this.locales);
    if (!clipId || !match) return { status: 'unsupported' };
    try {
      if (!match.isInstalled) {
        onProgress({ phase: 'downloadingLanguage' });
        await waitForDelay(STEP_COUNT * this.stepDurationMs, signal);
        this.locales = { ...this.locales, installed: [...this.locales.installed, match.locale] };
      }
      for (let stepIndex = 1; stepIndex < STEP_COUNT; stepIndex++) {
        onProgress({ phase: 'transcribing', fraction: stepIndex / STEP_COUNT });
        await waitForDelay(this.stepDurationMs, signal);
      }
    } catch {
      return { status: 'cancelled' };
    }
    if (this.failureReason) return { status: 'failed', reason: this.failureReason };
    return { status: 'done', segments: SEGMENTS_BY_CLIP_ID[clipId] ?? [] };
  }
}
