import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

export function createTestClipServices(_fileStore: MemoryFileStore) {
  return {};
}
