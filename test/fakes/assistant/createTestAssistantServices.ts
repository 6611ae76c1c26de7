import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

export function createTestAssistantServices(_fileStore: MemoryFileStore) {
  return {};
}
