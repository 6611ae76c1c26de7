import type { CameraFacing } from './CameraServices';
import type { MicrophoneInterruption } from './Microphone';

export type RecordingMode = 'audio' | 'video';

/** `recovered`: the process ended during a recording, and this launch restored the buffer. */
export type InterruptionReason =
  MicrophoneInterruption | 'recovered' | 'storageFull' | 'background' | 'cameraError';

type SaveFailureReason = 'insufficientStorage' | 'unknown';

/** A save that waits for Retry or Discard. `capturedAt` is an ISO time. */
export type FailedSave = {
  clipId: string;
  mode: RecordingMode;
  durationMs: number;
  capturedAt: string;
  reason: SaveFailureReason;
};

/** The state that changes rarely. `LiveBuffer` holds what changes with each microphone callback. */
export type RecorderSession = {
  /** `saving` is `recording` with a non-empty save queue. */
  state: 'idle' | 'recording' | 'saving' | 'interrupted';
  /** True from a start command until the first samples. `state` keeps its value until then. */
  isStarting: boolean;
  mode: RecordingMode;
  /** Null unless `state` is `interrupted`. */
  interruptionReason: InterruptionReason | null;
  /** Also true while `idle`, after a stop. */
  hasBuffer: boolean;
  /** An ISO time, or null without a buffer. */
  bufferStartedAt: string | null;
  cameraFacing: CameraFacing;
  /** Both lengths are clamped to the tier's maximum. */
  selectedClipSec: number;
  defaultClipSec: number;
  pendingSaveCount: number;
  failedSaves: readonly FailedSave[];
  isStorageLow: boolean;
};
