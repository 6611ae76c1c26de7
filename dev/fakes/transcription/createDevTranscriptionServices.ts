import type { MemoryFileStore } from '../MemoryFileStore';

export function createDevTranscriptionServices(_fileStore: MemoryFileStore) {
  return {};
}
