import { AudioSessionModule } from '../../../modules/audio-session';
import type { AudioSession } from '../../recording/AudioSession';

export function createAudioSession(): AudioSession {
  return {
    setBackgroundWorkActive: (isActive) => AudioSessionModule.setBackgroundWorkActive(isActive),
    excludeFromBackup: (uri) => AudioSessionModule.excludeFromBackup(uri),
    isSpeakerOutput: () => AudioSessionModule.isSpeakerOutput(),
  };
}
