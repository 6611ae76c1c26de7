import { getTierLimits } from '../billing/getTierLimits';
import { isStorageError } from '../media/MediaEngine';
import type { TimeRange } from '../media/RenderPlan';
import {
  getDurationMs,
  getWallClockTime,
  listOffsetMarkers,
  type BufferSnapshot,
} from '../recording/buffer/BufferSnapshot';
import type { BufferRangeSelector } from '../recording/BufferRangeSelector';
import type { SaveJob } from '../recording/saving/saveJobRepository';
import { type JobOutcome } from '../recording/saving/SaveQueue';
import { MAXIMUM_CLIP_SEC, MINIMUM_CLIP_SEC } from '../settings/clipLength';
import { AUDIO_BIT_RATES } from '../settings/Settings';
import { trackBackground, waitForForeground } from '../utils/foreground';

import type { CommandDependencies } from './CommandDependencies';
import type {
  CaptureStatus,
  ClipLengthSelectionResult,
  CommandEvent,
  SaveOutcome,
  SaveRefusal,
  SaveRequestResult,
  SaveResult,
  Trigger,
} from './CommandResults';

export type SaveOptions = {
  /** Defaults to the default length for the watch, and to the selected length otherwise. */
  lengthSec?: number;
};

export type SaveCommands = ReturnType<typeof createSaveCommands>;

export function createSaveCommands(
  { services, settings, entitlement, recording }: CommandDependencies,
  emitEvent: (event: CommandEvent) => void,
) {
  const { recorder, saveQueue, sessionStore } = recording;

  function getMaximumClipSec(): number {
    return getTierLimits(entitlement.store.getState()).maximumClipSec;
  }

  function getCaptureStatus(): CaptureStatus {
    if (recorder.isCapturing()) return 'recording';
    if (sessionStore.getState().state === 'idle') return 'stopped';
    return recorder.voiceResumePolicy.isResumePending() ? 'resuming' : 'paused';
  }

  function reportRefusal(trigger: Trigger, result: SaveRefusal): SaveRefusal {
    emitEvent({ type: 'save', trigger, result });
    return result;
  }

  async function reportOutcome(
    trigger: Trigger | 'recovery',
    pendingOutcome: Promise<JobOutcome>,
  ): Promise<SaveOutcome> {
    const endTracking = trackBackground(services.appLifecycle);
    const outcome = await pendingOutcome;
    // iOS stops re-encoding video in the background. As a failed save, the job blocks no other.
    if (endTracking() && outcome.status === 'failed' && outcome.failedSave.mode === 'video') {
      void waitForForeground(services.appLifecycle).then(() =>
        retrySave(outcome.failedSave.clipId),
      );
    }
    const result =
      outcome.status === 'saved' ? { ...outcome, captureStatus: getCaptureStatus() } : outcome;
    emitEvent({ type: 'save', trigger, result });
    return result;
  }

  function createJob(snapshot: BufferSnapshot, peaks: Uint8Array): SaveJob {
    const { bufferId, mode, sampleRate, startFrame, endFrame } = snapshot;
    return {
      clipId: services.createId(),
      bufferId,
      mode,
      sampleRate,
      startFrame,
      endFrame,
      markers: listOffsetMarkers(snapshot),
      capturedAt: getWallClockTime(snapshot, startFrame).toISOString(),
      audioBitRate: AUDIO_BIT_RATES[settings.store.getState().quality],
      attemptCount: 0,
      peaks,
    };
  }

  async function queueJob(trigger: Trigger, job: SaveJob): Promise<SaveRequestResult> {
    try {
      const { outcome } = await saveQueue.addJob(job);
      return {
        status: 'queued',
        clipId: job.clipId,
        durationMs: getDurationMs(job),
        captureStatus: getCaptureStatus(),
        outcome: reportOutcome(trigger, outcome),
      };
    } catch (error) {
      recording.storageMonitor.checkFreeSpace();

      return reportRefusal(trigger, {
        status: isStorageError(error) ? 'insufficientStorage' : 'requestFailed',
      });
    }
  }

  /** Fixes the range synchronously, and resolves once the request is durable. */
  async function requestSave(
    trigger: Trigger,
    options: SaveOptions = {},
  ): Promise<SaveRequestResult> {
    const { state, selectedClipSec, defaultClipSec } = sessionStore.getState();
    const { buffer } = recorder;
    if (trigger === 'voice') recorder.voiceResumePolicy.handleVoiceSave();
    if (!buffer?.endFrame || (state === 'idle' && trigger !== 'screen')) {
      return reportRefusal(trigger, { status: 'notRecording' });
    }
    const lengthSec = options.lengthSec ?? (trigger === 'watch' ? defaultClipSec : selectedClipSec);
    if (!isValidLength(lengthSec)) return reportRefusal(trigger, { status: 'invalidLength' });

    const snapshot = buffer.takeSnapshot(Math.min(lengthSec, getMaximumClipSec()) * 1000);
    return queueJob(trigger, createJob(snapshot, buffer.peakHistory.readPeaks(snapshot)));
  }

  /** Resolves once the clip is committed, or the save has failed. */
  async function saveClip(trigger: Trigger, options?: SaveOptions): Promise<SaveResult> {
    const result = await requestSave(trigger, options);
    return result.status === 'queued' ? result.outcome : result;
  }

  /** Resolves once the request is durable. `selector` can be closed as soon as this returns. */
  async function requestRangeSave(
    selector: BufferRangeSelector,
    range: TimeRange,
  ): Promise<SaveRequestResult> {
    const { snapshot, peaks } = selector.selectRange(range);
    const lengthMs = getDurationMs(snapshot);
    if (selector.isClosed() || !(lengthMs > 0 && lengthMs >= selector.minimumLengthMs)) {
      return reportRefusal('screen', { status: 'invalidLength' });
    }
    if (lengthMs > getMaximumClipSec() * 1000) {
      return reportRefusal('screen', { status: 'premiumRequired', feature: 'longClips' });
    }
    return queueJob('screen', createJob(snapshot, peaks));
  }

  function selectClipLength(lengthSec: number): ClipLengthSelectionResult {
    if (!isValidLength(lengthSec)) return { status: 'invalidLength' };
    if (lengthSec > getMaximumClipSec()) return { status: 'premiumRequired', feature: 'longClips' };
    recording.clipLength.store.setState({ lengthSec });
    return { status: 'selected' };
  }

  /**
   * Resolves with null when `clipId` is not a failed save. With `allowsVideoLoss`, video that cannot
   * be saved is left out, and the result can be an audio clip.
   */
  async function retrySave(
    clipId: string,
    { allowsVideoLoss = false } = {},
  ): Promise<SaveOutcome | null> {
    const outcome = saveQueue.retryJob(clipId, allowsVideoLoss);
    return outcome && reportOutcome('screen', outcome);
  }

  async function discardFailedSave(
    clipId: string,
  ): Promise<{ status: 'discarded' | 'requestFailed' }> {
    try {
      await saveQueue.discardJob(clipId);
      return { status: 'discarded' };
    } catch {
      return { status: 'requestFailed' };
    } finally {
      recording.storageMonitor.checkFreeSpace();
    }
  }

  for (const outcome of saveQueue.runRestoredJobs()) void reportOutcome('recovery', outcome);

  return {
    requestSave,
    saveClip,
    requestRangeSave,
    selectClipLength,
    retrySave,
    discardFailedSave,
  };
}

function isValidLength(lengthSec: number): boolean {
  return (
    Number.isInteger(lengthSec) && lengthSec >= MINIMUM_CLIP_SEC && lengthSec <= MAXIMUM_CLIP_SEC
  );
}
