import type { MediaInfo, OperationOptions } from './MediaEngine';
import type { AudioEffects, PcmRange, TimeRange } from './RenderPlan';

export const BYTES_PER_SAMPLE = 2;

export type PcmFormat = { sampleRate: number; channelCount: number };

export type VideoSize = { width: number; height: number };

export type SilenceRange = { path: null; startFrame: 0; frameCount: number };

/** One continuous signal. */
export type PcmInput = PcmFormat & { ranges: (PcmRange | SilenceRange)[] };

export type ProbeResult = MediaInfo & {
  /** Equal for files whose video samples can share a track: same codec setup, size and rotation. */
  videoFormatId: string | null;
};

type DecodeRequest = TimeRange & { path: string; outputPath: string };

export type ProcessRequest = PcmFormat & {
  /** Spliced in order, with a short fade at each splice. */
  inputs: PcmInput[];
  effects: AudioEffects;
  container: 'raw' | 'wav';
  outputPath: string;
};

type EncodeRequest = PcmFormat & { ranges: PcmRange[]; bitRate: number; outputPath: string };

export type PositionedSegment = {
  path: string;
  /** The output time of the segment's first frame. Only the first segment's can be negative. */
  offsetMs: number;
  /** The output time at which copying stops. */
  endMs: number;
};

export type RemuxRequest = {
  /** In order, without overlap, and with one `videoFormatId`. */
  segments: PositionedSegment[];
  audioPath: string | null;
  durationMs: number;
  outputPath: string;
};

export type FileRange = TimeRange & { path: string };

export type ComposeRequest = VideoSize & {
  ranges: FileRange[];
  speed: number;
  /** The finished audio track. `speed` does not apply to it. */
  audioPath: string | null;
  outputPath: string;
};

export type StageOptions = OperationOptions & {
  /** Saves have their own native queue, so that an export never delays one. */
  queue: 'save' | 'default';
};

type StageSignatures = {
  probeFile: { request: { path: string }; result: ProbeResult };
  extractThumbnail: { request: { path: string; outputPath: string }; result: void };
  /** Writes raw PCM that starts at `startMs`. It is shorter than the range if the track ends first. */
  decodeAudio: { request: DecodeRequest; result: PcmFormat & { frameCount: number } };
  computePeaks: { request: PcmInput; result: Uint8Array };
  processAudio: { request: ProcessRequest; result: { frameCount: number } };
  encodeAudio: { request: EncodeRequest; result: void };
  /** Copies samples. The nearest earlier frame covers a gap; the first frame covers a leading one. */
  remuxVideo: { request: RemuxRequest; result: void };
  /** Re-encodes. Each range is scaled to fit `width` and `height`, with black bars. */
  composeVideo: { request: ComposeRequest; result: void };
};

export type StageName = keyof StageSignatures;
export type StageRequest<Name extends StageName> = StageSignatures[Name]['request'];
export type StageResult<Name extends StageName> = StageSignatures[Name]['result'];

/**
 * The steps that `createMediaEngine` sequences. Paths are relative to the document directory, and
 * the directory of `outputPath` exists. A stage rejects with `MediaError` only after it has stopped
 * writing, and may leave a partial output.
 */
export type MediaStages = {
  [Name in StageName]: (
    request: StageRequest<Name>,
    options: StageOptions,
  ) => Promise<StageResult<Name>>;
};
