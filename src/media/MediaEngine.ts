import { InsufficientStorageError } from '../storage/freeSpace';

import type { AudioPlan, RenderPlan } from './RenderPlan';

export type MediaInfo = {
  /** Cover art is not video. */
  type: 'audio' | 'video';
  durationMs: number;
  audio: { sampleRate: number; channelCount: number } | null;
  /** The displayed size, after rotation. */
  video: { width: number; height: number } | null;
};

export type OperationOptions = {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type PcmExportOptions = OperationOptions & { sampleRate?: number; channelCount?: number };

export type MediaErrorCode =
  | 'unsupportedFile'
  | 'missingFile'
  | 'invalidParameter'
  | 'insufficientStorage'
  /** No camera segment of a `remuxedVideo` plan is usable. Its audio can still be rendered. */
  | 'noUsableVideo'
  | 'cancelled'
  | 'failed';

export class MediaError extends Error {
  constructor(
    readonly code: MediaErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** True for a lack of space, whether the engine or a check before it found it. */
export function isStorageError(error: unknown): boolean {
  return (
    error instanceof InsufficientStorageError ||
    (error instanceof MediaError && error.code === 'insufficientStorage')
  );
}

/**
 * Paths are relative to the document directory. Every function rejects with `MediaError`, and then
 * leaves no output or temporary file. `outputPath` exists only once it is complete.
 */
export type MediaEngine = {
  probeFile: (path: string) => Promise<MediaInfo>;
  /** Writes `.m4a` for audio output and `.mp4` for video output. */
  renderClip: (
    plan: RenderPlan,
    outputPath: string,
    options?: OperationOptions,
  ) => Promise<{ durationMs: number }>;
  /**
   * Decodes the file into the format of `peaks.ts`. The result covers an audio file's decoded
   * duration, and a video's probed duration, with zeros where it has no audio.
   */
  readPeaks: (path: string, options?: OperationOptions) => Promise<Uint8Array>;
  /** Writes a JPEG. */
  extractThumbnail: (path: string, outputPath: string) => Promise<void>;
  /** Writes a 16-bit WAV file, for previews and speech recognition. */
  exportPcm: (plan: AudioPlan, outputPath: string, options?: PcmExportOptions) => Promise<void>;
};
