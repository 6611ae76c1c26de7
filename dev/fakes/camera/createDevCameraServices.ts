import type { MemoryFileStore } from '../MemoryFileStore';

export function createDevCameraServices(_fileStore: MemoryFileStore) {
  return {};
}
