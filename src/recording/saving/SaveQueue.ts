import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { Clip } from '../../clips/Clip';
import { isStorageError } from '../../media/MediaEngine';
import { isDiskFull, runRowDeletion } from '../../storage/freeSpace';
import type { AudioSession } from '../AudioSession';
import { getDurationMs } from '../buffer/BufferSnapshot';
import type { BufferStorage } from '../buffer/RollingBuffer';
import type { FailedSave, RecorderSession } from '../RecorderSession';
import type { VideoCapture } from '../video/VideoCapture';

import type { ClipRenderer } from './ClipRenderer';
import {
  createJobDeletion,
  insertSaveJob,
  writeAttemptCount,
  type SaveJob,
} from './saveJobRepository';

const MAXIMUM_ATTEMPT_COUNT = 2;

export type JobOutcome =
  { status: 'saved'; clip: Clip } | { status: 'failed'; failedSave: FailedSave };

type QueueEntry = { job: SaveJob; releaseRange: () => void };

type Dependencies = {
  storage: BufferStorage;
  renderer: ClipRenderer;
  videoCapture: VideoCapture;
  audioSession: AudioSession;
};

/** Renders save jobs one at a time, in request order. A job retains its range until it is gone. */
export class SaveQueue {
  readonly store = createStore<Pick<RecorderSession, 'pendingSaveCount' | 'failedSaves'>>(() => ({
    pendingSaveCount: 0,
    failedSaves: [],
  }));
  private readonly renderMutex = new Mutex();
  private readonly failedEntries = new Map<string, QueueEntry>();
  private readonly restoredEntries: QueueEntry[] = [];

  constructor(
    private readonly dependencies: Dependencies,
    storedJobs: SaveJob[],
  ) {
    for (const job of storedJobs) {
      const entry = this.createEntry(job);
      if (job.attemptCount < MAXIMUM_ATTEMPT_COUNT) this.restoredEntries.push(entry);
      else this.addFailedEntry(entry);
    }
  }

  /** Starts the jobs that the previous launch left unfinished. */
  runRestoredJobs(): Promise<JobOutcome>[] {
    return this.restoredEntries.splice(0).map((entry) => {
      this.changePendingCount(1);
      return this.runEntry(entry);
    });
  }

  /** Resolves when `job` is durable. Rejects, and keeps nothing, when it cannot be stored. */
  async addJob(job: SaveJob): Promise<{ outcome: Promise<JobOutcome> }> {
    const { storage, renderer, videoCapture } = this.dependencies;
    renderer.assertOutputFits(job);
    const entry = this.createEntry(job);
    const videoFlushed =
      job.mode === 'video' ? videoCapture.flushSegments(job.endFrame) : undefined;
    this.changePendingCount(1);
    try {
      await insertSaveJob(storage.database, job);
    } catch (error) {
      entry.releaseRange();
      this.changePendingCount(-1);
      throw error;
    }
    return { outcome: this.runEntry(entry, videoFlushed) };
  }

  /** Returns null when `clipId` is not a failed save. */
  retryJob(clipId: string, allowsVideoLoss: boolean): Promise<JobOutcome> | null {
    const entry = this.failedEntries.get(clipId);
    if (!entry) return null;
    this.removeFailedEntry(clipId);
    entry.job = { ...entry.job, attemptCount: 0, allowsVideoLoss };
    this.changePendingCount(1);
    return this.runEntry(entry);
  }

  /** Rejects, and keeps the failed save, when the database write fails. */
  async discardJob(clipId: string): Promise<void> {
    const entry = this.failedEntries.get(clipId);
    if (!entry) return;
    const { storage, renderer } = this.dependencies;
    const { changedTables, writeRows } = createJobDeletion(clipId);
    this.removeFailedEntry(clipId);
    try {
      renderer.deleteOutputFiles(entry.job);
      await runRowDeletion(
        storage.fileStore,
        () => storage.database.runTransaction(changedTables, writeRows),
        entry.releaseRange,
      );
    } catch (error) {
      this.addFailedEntry(entry, error);
      throw error;
    }
    entry.releaseRange();
  }

  private createEntry(job: SaveJob): QueueEntry {
    return { job, releaseRange: this.dependencies.storage.segments.retainRange(job) };
  }

  private runEntry(entry: QueueEntry, videoFlushed?: Promise<unknown>): Promise<JobOutcome> {
    return this.renderMutex.runExclusive(async (): Promise<JobOutcome> => {
      try {
        await videoFlushed;
        const clip = await this.renderWithRetry(entry.job);
        entry.releaseRange();
        return { status: 'saved', clip };
      } catch (error) {
        return { status: 'failed', failedSave: this.addFailedEntry(entry, error) };
      } finally {
        this.changePendingCount(-1);
      }
    });
  }

  private async renderWithRetry(job: SaveJob): Promise<Clip> {
    try {
      // Counted first, so that a job that crashes the process cannot do so at every launch.
      job.attemptCount++;
      await writeAttemptCount(this.dependencies.storage.database, job);
      return await this.dependencies.renderer.renderJob(job);
    } catch (error) {
      if (job.attemptCount >= MAXIMUM_ATTEMPT_COUNT) throw error;
      return this.renderWithRetry(job);
    }
  }

  private addFailedEntry(entry: QueueEntry, error?: unknown): FailedSave {
    const { clipId, mode, capturedAt } = entry.job;
    const lacksSpace = isStorageError(error) || isDiskFull(this.dependencies.storage.fileStore);
    const failedSave: FailedSave = {
      clipId,
      mode,
      capturedAt,
      durationMs: getDurationMs(entry.job),
      reason: lacksSpace ? 'insufficientStorage' : 'unknown',
    };
    this.failedEntries.set(clipId, entry);
    this.store.setState(({ failedSaves }) => ({ failedSaves: [...failedSaves, failedSave] }));
    return failedSave;
  }

  private removeFailedEntry(clipId: string): void {
    this.failedEntries.delete(clipId);
    this.store.setState(({ failedSaves }) => ({
      failedSaves: failedSaves.filter((failedSave) => failedSave.clipId !== clipId),
    }));
  }

  private changePendingCount(change: 1 | -1): void {
    const previousCount = this.store.getState().pendingSaveCount;
    const pendingSaveCount = previousCount + change;
    this.store.setState({ pendingSaveCount });
    if (previousCount === 0 || pendingSaveCount === 0) {
      this.dependencies.audioSession.setBackgroundWorkActive(pendingSaveCount > 0);
    }
  }
}
