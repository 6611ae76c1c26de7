import type { FileStore } from './FileStore';

export const LOW_FREE_BYTES = 200_000_000;
const MINIMUM_FREE_BYTES = 50_000_000;
/** The app leaves this much free, so that the database stays writable. */
const RESERVED_BYTES = 20_000_000;

export class InsufficientStorageError extends Error {
  constructor(
    readonly requiredBytes: number,
    readonly freeBytes: number,
  ) {
    super(`Insufficient storage: requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`);
  }
}

export function isDiskFull(fileStore: FileStore): boolean {
  return fileStore.getFreeBytes() < RESERVED_BYTES;
}

/** Throws `InsufficientStorageError` below 50 MB, or when `outputBytes` would use the reserve. */
export function assertFreeSpace(fileStore: FileStore, outputBytes: number): void {
  assertTemporarySpace(fileStore, Math.max(outputBytes + RESERVED_BYTES, MINIMUM_FREE_BYTES));
}

/** Unlike `assertFreeSpace`, requires no reserve: the files are deleted after use. */
export function assertTemporarySpace(fileStore: FileStore, requiredBytes: number): void {
  const freeBytes = fileStore.getFreeBytes();
  if (freeBytes < requiredBytes) throw new InsufficientStorageError(requiredBytes, freeBytes);
}

/** Runs `deleteRows`. A full disk can make it fail, and it is then repeated after `deleteFiles`. */
export async function runRowDeletion(
  fileStore: FileStore,
  deleteRows: () => Promise<unknown>,
  deleteFiles: () => unknown,
): Promise<void> {
  try {
    await deleteRows();
  } catch (error) {
    if (!isDiskFull(fileStore)) throw error;
    await deleteFiles();
    await deleteRows();
  }
}
