import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';

import { FakeTranscriber } from './FakeTranscriber';

export function createTestTranscriptionServices(_fileStore: MemoryFileStore) {
  return {
    transcriber: new FakeTranscriber(),
    copyToClipboard: jest.fn(async (_text: string): Promise<void> => undefined),
  };
}
