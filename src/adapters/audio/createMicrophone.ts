import type { Microphone } from '../../recording/Microphone';

export function createMicrophone(): Microphone {
  return {} as Microphone;
}
