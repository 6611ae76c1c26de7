import { Mutex } from 'async-mutex';

import { getTierLimits } from '../billing/getTierLimits';
import type { RecordingMode } from '../recording/RecorderSession';
import { MAXIMUM_CLIP_SEC } from '../settings/clipLength';

import type { CommandDependencies } from './CommandDependencies';
import type {
  CommandEvent,
  MarkerResult,
  ModeResult,
  PermissionRefusal,
  PremiumRefusal,
  StartRefusal,
  StartResult,
  StopResult,
  Trigger,
} from './CommandResults';
import type { SaveCommands } from './createSaveCommands';

export type StartOptions = {
  /** The answer to `needsBufferDecision`. `save` saves as much as the tier allows. */
  staleBuffer?: 'save' | 'discard';
};

export function createCaptureCommands(
  { services, entitlement, permissions, recording }: CommandDependencies,
  { requestSave }: SaveCommands,
  emitEvent: (event: CommandEvent) => void,
) {
  const { recorder, sessionStore } = recording;
  // Triggers can overlap, and a start waits for permission prompts and for the microphone.
  const mutex = new Mutex();

  async function findVideoRefusal(): Promise<PremiumRefusal | PermissionRefusal | null> {
    if (getTierLimits(entitlement.store.getState()).lockedFeatures.includes('video')) {
      return { status: 'premiumRequired', feature: 'video' };
    }
    const isGranted = await permissions.ensurePermission('camera');
    return isGranted ? null : { status: 'permissionDenied', permission: 'camera' };
  }

  async function findStartRefusal(): Promise<StartRefusal | null> {
    const isBackground = services.appLifecycle.getState() === 'background';
    if (sessionStore.getState().mode === 'video') {
      const refusal = isBackground
        ? { status: 'needsForeground' as const }
        : await findVideoRefusal();
      if (refusal) return refusal;
    }
    if (!(await permissions.ensurePermission('microphone'))) {
      return { status: 'permissionDenied', permission: 'microphone' };
    }
    // A denial only hides Android's recording notification.
    if (!isBackground && permissions.store.getState().notifications === 'undetermined') {
      await permissions.ensurePermission('notifications');
    }
    return null;
  }

  async function resolveStaleBuffer({ staleBuffer }: StartOptions): Promise<StartRefusal | null> {
    if (!staleBuffer) return { status: 'needsBufferDecision' };
    if (staleBuffer === 'save') {
      const { status } = await requestSave('screen', { lengthSec: MAXIMUM_CLIP_SEC });
      if (status === 'insufficientStorage' || status === 'requestFailed') return { status };
    }
    await clearBuffer();
    return null;
  }

  async function runStart(trigger: Trigger, options: StartOptions = {}): Promise<StartResult> {
    if (recorder.isCapturing()) return { status: 'alreadyRecording' };
    const reportRefusal = (result: StartRefusal) => {
      emitEvent({ type: 'startRefused', trigger, result });
      return result;
    };

    const refusal = await findStartRefusal();
    if (refusal) return reportRefusal(refusal);
    if (recorder.isBufferStale()) {
      const staleRefusal = await resolveStaleBuffer(options);
      // A refused save has reported itself.
      if (staleRefusal) return options.staleBuffer ? staleRefusal : reportRefusal(staleRefusal);
    }
    if (!recording.storageMonitor.checkFreeSpace()) {
      return reportRefusal({ status: 'insufficientStorage' });
    }
    const status = recorder.canResumeBuffer() ? 'resumed' : 'started';
    const hasStarted = await recorder.startCapture();
    return hasStarted ? { status } : reportRefusal({ status: 'microphoneUnavailable' });
  }

  async function runStop(): Promise<StopResult> {
    const { state, isStarting } = sessionStore.getState();
    if (state === 'idle' && !isStarting) return { status: 'notRecording' };
    await recorder.stopCapture();
    return { status: 'stopped' };
  }

  async function clearBuffer(): Promise<void> {
    await runStop();
    await recorder.discardBuffer();
    recording.applyMode(sessionStore.getState().mode);
  }

  async function runModeSwitch(mode: RecordingMode, discardsBuffer: boolean): Promise<ModeResult> {
    if (mode === sessionStore.getState().mode) return { status: 'switched', startResult: null };
    const refusal = mode === 'video' ? await findVideoRefusal() : null;
    if (refusal) return refusal;
    if (recorder.buffer && !discardsBuffer) return { status: 'needsConfirmation' };

    const wasCapturing = recorder.isCapturing();
    await clearBuffer();
    recording.applyMode(mode);
    return { status: 'switched', startResult: wasCapturing ? await runStart('screen') : null };
  }

  /** Resolves when the microphone has started. The session's `isStarting` lasts until samples arrive. */
  function startCapture(trigger: Trigger, options?: StartOptions): Promise<StartResult> {
    return mutex.runExclusive(() => runStart(trigger, options));
  }

  /** Resolves once the marker is stored. */
  async function addMarker(): Promise<MarkerResult> {
    const { state, hasBuffer } = sessionStore.getState();
    if (state === 'idle' || !hasBuffer) return { status: 'notRecording' };
    await recorder.addMarker();
    return { status: 'added' };
  }

  recorder.voiceResumePolicy.addResumeListener(() => {
    void mutex.runExclusive(async () => {
      // A stop that was waiting for the mutex cancels the resume.
      if (recorder.voiceResumePolicy.isResumePending()) await runStart('voice');
    });
  });

  return {
    startCapture,
    stopCapture: () => mutex.runExclusive(runStop),
    addMarker,
    /** Also stops the recording. Saves that have been requested continue. */
    discardBuffer: () => mutex.runExclusive(clearBuffer),
    switchMode: (mode: RecordingMode, { discardsBuffer = false } = {}) =>
      mutex.runExclusive(() => runModeSwitch(mode, discardsBuffer)),
    switchCameraFacing: () => recording.videoCapture.switchFacing(),
  };
}
