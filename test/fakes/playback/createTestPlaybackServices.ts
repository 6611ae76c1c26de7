import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

export function createTestPlaybackServices(_fileStore: MemoryFileStore) {
  return {};
}
