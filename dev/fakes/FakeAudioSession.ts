import type { AudioSession } from '../../src/recording/AudioSession';

export type FakeAudioSession = AudioSession & {
  isBackgroundWorkActive: boolean;
  backupExcludedUris: string[];
  usesSpeaker: boolean;
};

export function createFakeAudioSession(): FakeAudioSession {
  const session: FakeAudioSession = {
    isBackgroundWorkActive: false,
    backupExcludedUris: [],
    usesSpeaker: true,
    setBackgroundWorkActive: (isActive) => {
      session.isBackgroundWorkActive = isActive;
    },
    excludeFromBackup: (uri) => void session.backupExcludedUris.push(uri),
    isSpeakerOutput: () => session.usesSpeaker,
  };
  return session;
}
