import { setStringAsync } from 'expo-clipboard';

import { SampleTranscriber } from './SampleTranscriber';

export function createDevTranscriptionServices() {
  return {
    transcriber: new SampleTranscriber(),
    copyToClipboard: async (text: string) => void (await setStringAsync(text)),
  };
}
