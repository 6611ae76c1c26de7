import type { MemoryFileStore } from '../MemoryFileStore';

export function createDevClipServices(_fileStore: MemoryFileStore) {
  return {};
}
