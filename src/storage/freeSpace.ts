import type { FileStore } from './FileStore';

export const LOW_FREE_BYTES = 200_000_000;
const MINIMUM_FREE_BYTES = 50_000_000;

export class InsufficientStorageError extends Error {
  constructor(
    readonly requiredBytes: number,
    readonly freeBytes: number,
  ) {
    super(`Insufficient storage: requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`);
  }
}

/** Throws `InsufficientStorageError` below 50 MB of free space, or when `outputBytes` does not fit. */
export function assertFreeSpace(fileStore: FileStore, outputBytes: number): void {
  const freeBytes = fileStore.getFreeBytes();
  const requiredBytes = Math.max(outputBytes, MINIMUM_FREE_BYTES);
  if (freeBytes < requiredBytes) throw new InsufficientStorageError(requiredBytes, freeBytes);
}
