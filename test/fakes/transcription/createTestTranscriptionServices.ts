import { FakeTranscriber } from './FakeTranscriber';

export function createTestTranscriptionServices() {
  return {
    transcriber: new FakeTranscriber(),
    copyToClipboard: jest.fn(async (_text: string): Promise<void> => undefined),
  };
}
