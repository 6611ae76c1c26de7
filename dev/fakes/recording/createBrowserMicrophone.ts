import type { Microphone } from '../../../src/recording/Microphone';

export function createBrowserMicrophone(): Microphone {
  return {} as Microphone;
}
