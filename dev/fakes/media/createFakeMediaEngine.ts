import type { MemoryFileStore } from '../MemoryFileStore';
import type { MediaEngine } from '../../../src/media/MediaEngine';

export function createFakeMediaEngine(_fileStore: MemoryFileStore): MediaEngine {
  return {} as MediaEngine;
}
