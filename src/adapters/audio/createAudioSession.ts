import type { AudioSession } from '../../recording/AudioSession';

export function createAudioSession(): AudioSession {
  return {} as AudioSession;
}
