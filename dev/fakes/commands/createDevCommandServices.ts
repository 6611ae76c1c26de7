import type { MemoryFileStore } from '../MemoryFileStore';

export function createDevCommandServices(_fileStore: MemoryFileStore) {
  return {};
}
