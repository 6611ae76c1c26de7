import type { PremiumFeature } from '../billing/getTierLimits';
import type { Clip } from '../clips/Clip';
import type { FailedSave } from '../recording/RecorderSession';

/**
 * `voice` is the voice assistant and anything that the system does not tell apart from it.
 * `lockScreen` is the Live Activity or the Android notification.
 */
export type Trigger = 'screen' | 'voice' | 'shortcut' | 'lockScreen' | 'watch';

export type PermissionRefusal = { status: 'permissionDenied'; permission: 'microphone' | 'camera' };
export type PremiumRefusal = { status: 'premiumRequired'; feature: PremiumFeature };

export type StartRefusal =
  | PermissionRefusal
  | PremiumRefusal
  /** Interrupted for over 15 minutes. Ask, then start again with the `staleBuffer` option. */
  | { status: 'needsBufferDecision' }
  /** Video starts only while the app is open. */
  | { status: 'needsForeground' }
  /** `staleBuffer` was `save`, and the request could not be stored. The buffer is unchanged. */
  | { status: 'requestFailed' }
  | { status: 'insufficientStorage' }
  | { status: 'microphoneUnavailable' };

export type StartResult = { status: 'started' | 'resumed' | 'alreadyRecording' } | StartRefusal;

export type StopResult = { status: 'stopped' | 'notRecording' };

export type MarkerResult = { status: 'added' | 'notRecording' };

export type ModeResult =
  /** When a recording was running, `startResult` is that of its restart in the new mode. */
  | { status: 'switched'; startResult: StartResult | null }
  /** There is a buffer. Ask, then switch again with `discardsBuffer`. */
  | { status: 'needsConfirmation' }
  | PermissionRefusal
  | PremiumRefusal;

export type ClipLengthSelectionResult = { status: 'selected' | 'invalidLength' } | PremiumRefusal;

/** What the recorder does, for the reply to a save. `resuming` follows a voice command. */
export type CaptureStatus = 'recording' | 'resuming' | 'paused' | 'stopped';

/** No job exists, and the buffer is unchanged. `requestFailed`: the database write failed. */
export type SaveRefusal =
  | { status: 'notRecording' | 'insufficientStorage' | 'invalidLength' | 'requestFailed' }
  | PremiumRefusal;

export type SaveOutcome =
  | { status: 'saved'; clip: Clip; captureStatus: CaptureStatus }
  /** The job stays in the session's `failedSaves`. */
  | { status: 'failed'; failedSave: FailedSave };

export type SaveResult = SaveOutcome | SaveRefusal;

export type SaveRequestResult =
  /** The request is durable: it survives a crash. `outcome` resolves after the commit or failure. */
  | {
      status: 'queued';
      clipId: string;
      durationMs: number;
      captureStatus: CaptureStatus;
      outcome: Promise<SaveOutcome>;
    }
  | SaveRefusal;

/** One event per result that the user should see. `recovery` finishes a save of an earlier launch. */
export type CommandEvent =
  | { type: 'save'; trigger: Trigger | 'recovery'; result: SaveResult }
  | { type: 'startRefused'; trigger: Trigger; result: StartRefusal };
