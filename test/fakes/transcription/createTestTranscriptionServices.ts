import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

export function createTestTranscriptionServices(_fileStore: MemoryFileStore) {
  return {};
}
