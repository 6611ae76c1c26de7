export type TimeRange = { startMs: number; endMs: number };

/** A run of frames in a headerless file of interleaved 16-bit little-endian samples. */
export type PcmRange = { path: string; startFrame: number; frameCount: number };

export type PcmSource = {
  kind: 'pcm';
  sampleRate: number;
  channelCount: number;
  /** Consecutive parts of one continuous signal. They are joined without a fade. */
  ranges: PcmRange[];
};

export type FileSource = {
  kind: 'file';
  path: string;
  /** The parts to keep, in order. Each splice gets a short fade. */
  ranges: TimeRange[];
};

export type RenderSource = PcmSource | FileSource;

/** A muted camera recording, positioned on the output's timeline. */
export type CameraSegment = {
  path: string;
  /** The output time of the segment's last frame. It can exceed the output's duration. */
  endMs: number;
};

/** Copies the samples of `segments` over the audio of one PCM source. */
export type RemuxedVideoOutput = {
  kind: 'remuxedVideo';
  segments: CameraSegment[];
  /** Leaves out video that another attempt might keep, instead of failing. */
  allowsVideoLoss?: boolean;
};

export type RenderOutput =
  | { kind: 'audio' }
  /** Re-encodes the video of the file sources. */
  | { kind: 'composedVideo' }
  | RemuxedVideoOutput;

export type AudioEffects = {
  speed: number;
  cleanup: boolean;
  /** A linear gain from 0 to 2. */
  volume: number;
  fadeInMs: number;
  fadeOutMs: number;
};

export const NO_EFFECTS: AudioEffects = {
  speed: 1,
  cleanup: false,
  volume: 1,
  fadeInMs: 0,
  fadeOutMs: 0,
};

/** The sources are concatenated; speed, cleanup, volume and fades then apply to the whole. */
export type AudioPlan = { sources: RenderSource[]; effects: AudioEffects };

export type RenderPlan = AudioPlan & { output: RenderOutput; audioBitRate: number };
