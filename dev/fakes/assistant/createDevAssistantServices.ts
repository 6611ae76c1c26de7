import type { MemoryFileStore } from '../MemoryFileStore';

export function createDevAssistantServices(_fileStore: MemoryFileStore) {
  return {};
}
