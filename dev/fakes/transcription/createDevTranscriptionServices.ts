import { setStringAsync } from 'expo-clipboard';

import type { MemoryFileStore } from '../MemoryFileStore';

import { SampleTranscriber } from './SampleTranscriber';

export function createDevTranscriptionServices(_fileStore: MemoryFileStore) {
  return {
    transcriber: new SampleTranscriber(),
    copyToClipboard: async (text: string) => void (await setStringAsync(text)),
  };
}
