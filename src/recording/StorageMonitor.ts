import { createStore } from 'zustand';

import type { FileStore } from '../storage/FileStore';
import { LOW_FREE_BYTES } from '../storage/freeSpace';
import { SEGMENT_MS } from './buffer/frames';

/** Recording stops above zero, so that the database can still record a discard or a deletion. */
export const RESERVED_BYTES = 20_000_000;

export class StorageMonitor {
  readonly store = createStore(() => ({ isStorageLow: false }));
  private uncheckedMs = 0;

  constructor(private readonly fileStore: FileStore) {
    this.checkFreeSpace();
  }

  /** Updates `store`. Returns false when the free space is too low to record. */
  checkFreeSpace(): boolean {
    const freeBytes = this.fileStore.getFreeBytes();
    this.uncheckedMs = 0;
    this.store.setState({ isStorageLow: freeBytes < LOW_FREE_BYTES });
    return freeBytes >= RESERVED_BYTES;
  }

  /** Checks the free space once per segment of recorded audio. */
  canContinueRecording(appendedMs: number): boolean {
    this.uncheckedMs += appendedMs;
    return this.uncheckedMs < SEGMENT_MS || this.checkFreeSpace();
  }
}
