import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

export function createTestCommandServices(_fileStore: MemoryFileStore) {
  return {};
}
