import type { Microphone } from '../../../src/recording/Microphone';

export function createFakeMicrophone(): Microphone {
  return {} as Microphone;
}
