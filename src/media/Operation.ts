import type { FileStore } from '../storage/FileStore';
import { InsufficientStorageError } from '../storage/freeSpace';
import { getTemporaryPath } from '../storage/paths';
import { tryDeletePath } from '../storage/tryDeletePath';

import { MediaError } from './MediaEngine';
import type {
  MediaStages,
  StageName,
  StageOptions,
  StageRequest,
  StageResult,
} from './MediaStages';
import { sumValues } from './planDuration';

type EngineDependencies = {
  stages: MediaStages;
  fileStore: FileStore;
  createId: () => string;
};

/** One call of a `MediaEngine` function, or a part of one. */
export type Operation = {
  fileStore: FileStore;
  /** The stage's progress is the progress of this operation. */
  runStage: <Name extends StageName>(
    name: Name,
    request: StageRequest<Name>,
  ) => Promise<StageResult<Name>>;
  /** Returns consecutive parts, each with a share of the progress in proportion to its weight. */
  splitProgress: (weights: number[]) => Operation[];
  /** The file is deleted when the call ends. */
  createTemporaryPath: (extension: string) => string;
  /** Moves a complete temporary file to `outputPath`, unless the call was cancelled. */
  commitOutput: (temporaryPath: string, outputPath: string) => Promise<void>;
};

function toMediaError(error: unknown): MediaError {
  if (error instanceof MediaError) return error;
  const code = error instanceof InsufficientStorageError ? 'insufficientStorage' : 'failed';
  return new MediaError(code, String(error), { cause: error });
}

/** Runs `task` with cancellation, monotonic progress, typed errors and a temporary directory. */
export async function runOperation<Result>(
  { stages, fileStore, createId }: EngineDependencies,
  { queue, signal, onProgress }: StageOptions,
  task: (operation: Operation) => Promise<Result>,
): Promise<Result> {
  const directory = getTemporaryPath(`media-${createId()}`);
  let fileCount = 0;
  let reportedFraction = 0;

  function assertNotCancelled(): void {
    if (signal?.aborted) throw new MediaError('cancelled', 'The operation was cancelled');
  }

  function reportProgress(fraction: number): void {
    if (fraction <= reportedFraction) return;
    reportedFraction = fraction;
    onProgress?.(Math.min(fraction, 1));
  }

  function createPart(startFraction: number, share: number): Operation {
    return {
      fileStore,
      runStage: async (name, request) => {
        assertNotCancelled();
        return stages[name](request, {
          queue,
          signal,
          onProgress: (fraction) => reportProgress(startFraction + share * fraction),
        });
      },
      splitProgress: (weights) => {
        const sharePerWeight = share / sumValues(weights);
        let endFraction = startFraction;
        return weights.map((weight) => {
          const part = createPart(endFraction, weight * sharePerWeight);
          endFraction += weight * sharePerWeight;
          return part;
        });
      },
      createTemporaryPath: (extension) => {
        if (fileCount === 0) fileStore.createDirectory(directory);
        return `${directory}/${fileCount++}.${extension}`;
      },
      commitOutput: async (temporaryPath, outputPath) => {
        assertNotCancelled();
        await fileStore.moveFile(temporaryPath, outputPath);
      },
    };
  }

  try {
    const result = await task(createPart(0, 1));
    if (reportedFraction < 1) onProgress?.(1);
    return result;
  } catch (error) {
    assertNotCancelled();
    throw toMediaError(error);
  } finally {
    if (fileCount > 0) tryDeletePath(fileStore, directory);
  }
}
