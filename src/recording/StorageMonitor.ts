import { createStore } from 'zustand';

import type { FileStore } from '../storage/FileStore';
import { isDiskFull, LOW_FREE_BYTES } from '../storage/freeSpace';

import { SEGMENT_MS } from './buffer/frames';

export class StorageMonitor {
  readonly store = createStore(() => ({ isStorageLow: false }));
  private uncheckedMs = 0;

  constructor(private readonly fileStore: FileStore) {
    this.checkFreeSpace();
  }

  /** Updates `store`. Returns false when the free space is too low to record. */
  checkFreeSpace(): boolean {
    this.uncheckedMs = 0;
    this.store.setState({ isStorageLow: this.fileStore.getFreeBytes() < LOW_FREE_BYTES });
    return !isDiskFull(this.fileStore);
  }

  /** Checks the free space once per segment of recorded audio. */
  canContinueRecording(appendedMs: number): boolean {
    this.uncheckedMs += appendedMs;
    return this.uncheckedMs < SEGMENT_MS || this.checkFreeSpace();
  }
}
