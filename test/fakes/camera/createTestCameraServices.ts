import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

export function createTestCameraServices(_fileStore: MemoryFileStore) {
  return {};
}
