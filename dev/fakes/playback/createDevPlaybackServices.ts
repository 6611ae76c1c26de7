import type { MemoryFileStore } from '../MemoryFileStore';

export function createDevPlaybackServices(_fileStore: MemoryFileStore) {
  return {};
}
