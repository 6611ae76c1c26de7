import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { Clip } from '../clips/Clip';
import type { ClipLibrary } from '../clips/startClipLibrary';
import type { SettingsRepository } from '../settings/loadSettings';
import { rejectOnAbort, throwIfAborted } from '../utils/abortSignal';
import { createEmitter } from '../utils/createEmitter';

import type {
  Transcriber,
  TranscriptionFailureReason,
  TranscriptionProgress,
  TranscriptionResult,
} from './Transcriber';

export type TranscriptionJob = { language: string } & ({ phase: 'queued' } | TranscriptionProgress);

export type TranscriptionFailure = {
  clip: Clip;
  reason: TranscriptionFailureReason | 'unsupported';
  isAutomatic: boolean;
};

/** By clip ID. */
type QueueState = {
  jobs: Record<string, TranscriptionJob | undefined>;
  failureReasons: Record<string, TranscriptionFailure['reason'] | undefined>;
};

type Dependencies = {
  services: { transcriber: Transcriber };
  clips: ClipLibrary;
  settings: SettingsRepository;
};

type Status = TranscriptionResult['status'];

export function createTranscriptionQueue({ services, clips, settings }: Dependencies) {
  const store = createStore<QueueState>(() => ({ jobs: {}, failureReasons: {} }));
  const failureEmitter = createEmitter<TranscriptionFailure>();
  const activeRequests = new Map<
    string,
    { controller: AbortController; status: Promise<Status> }
  >();
  const mutex = new Mutex();

  function setJob(clipId: string, job: TranscriptionJob | undefined): void {
    store.setState(({ jobs }) => ({ jobs: { ...jobs, [clipId]: job } }));
  }

  function setFailureReason(clipId: string, reason: TranscriptionFailure['reason'] | undefined) {
    store.setState(({ failureReasons }) => ({
      failureReasons: { ...failureReasons, [clipId]: reason },
    }));
  }

  async function runJob(clip: Clip, language: string, signal: AbortSignal) {
    const peaks = await clips.getPeaks(clip.id);
    throwIfAborted(signal);
    const onProgress = (progress: TranscriptionProgress) => {
      if (!signal.aborted) setJob(clip.id, { ...progress, language });
    };
    onProgress({ phase: 'transcribing', fraction: 0 });
    const file = { path: clip.filePath, durationMs: clip.durationMs, peaks };
    return services.transcriber.transcribeFile(file, { language, signal, onProgress });
  }

  /** Only a finished job replaces the transcript that the clip had before. */
  async function storeResult(clip: Clip, result: TranscriptionResult): Promise<void> {
    if (result.status === 'done') return clips.replaceTranscript(clip.id, result.segments);
    const unfinishedStatus = result.status === 'cancelled' ? 'none' : result.status;
    const transcriptStatus = clip.transcriptStatus === 'done' ? 'done' : unfinishedStatus;
    await clips.updateClip(clip.id, { transcriptStatus });
  }

  async function processClip(clip: Clip, language: string, signal: AbortSignal) {
    let result: TranscriptionResult;
    try {
      await clips.updateClip(clip.id, { transcriptStatus: 'pending' });
      const job = mutex.runExclusive(() => runJob(clip, language, signal));
      result = await rejectOnAbort(job, signal);
    } catch {
      result = signal.aborted
        ? { status: 'cancelled' }
        : { status: 'failed', reason: 'recognition' };
    }
    try {
      await storeResult(clip, result);
    } catch {
      // If this write fails too, the next launch resolves the `pending` status.
      result = { status: 'failed', reason: 'insufficientStorage' };
      await storeResult(clip, result).catch(() => undefined);
    }
    return result;
  }

  async function runRequest(clipId: string, isAutomatic: boolean, signal: AbortSignal) {
    const { language } = settings.store.getState();
    setJob(clipId, { phase: 'queued', language });
    setFailureReason(clipId, undefined);
    try {
      const clip = await clips.getClip(clipId);
      if (!clip) return 'cancelled';
      const result = await processClip(clip, language, signal);
      if (result.status === 'failed' || result.status === 'unsupported') {
        const reason = result.status === 'failed' ? result.reason : result.status;
        setFailureReason(clipId, reason);
        failureEmitter.emitEvent({ clip, reason, isAutomatic });
      }
      return result.status;
    } catch {
      // Only the read of the clip rejects.
      setFailureReason(clipId, 'recognition');
      return 'failed';
    } finally {
      activeRequests.delete(clipId);
      setJob(clipId, undefined);
    }
  }

  /** Resolves after the result is stored. A second call for the clip joins its job. */
  function enqueueClip(clipId: string, { isAutomatic = false } = {}): Promise<Status> {
    const activeRequest = activeRequests.get(clipId);
    if (activeRequest) return activeRequest.status;
    const controller = new AbortController();
    const status = runRequest(clipId, isAutomatic, controller.signal);
    activeRequests.set(clipId, { controller, status });
    return status;
  }

  /** Jobs live in memory, so a clip that is `pending` at launch has lost its job. Never rejects. */
  async function resolveInterruptedJobs(): Promise<void> {
    const pendingClips = await clips.listClips({ transcriptStatus: 'pending' }).catch(() => []);
    for (const { id } of pendingClips) {
      try {
        const hasTranscript = (await clips.listTranscriptSegments(id)).length > 0;
        await clips.updateClip(id, { transcriptStatus: hasTranscript ? 'done' : 'failed' });
      } catch {
        setFailureReason(id, 'insufficientStorage');
      }
    }
  }

  return {
    store,
    enqueueClip,
    resolveInterruptedJobs,
    cancelJob: (clipId: string) => activeRequests.get(clipId)?.controller.abort(),
    addFailureListener: failureEmitter.addListener,
  };
}
