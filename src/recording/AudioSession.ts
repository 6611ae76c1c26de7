export type AudioSession = {
  /** Keeps the process running in the background while the save queue has work. */
  setBackgroundWorkActive: (isActive: boolean) => void;
  /** `uri` is an existing directory. */
  excludeFromBackup: (uri: string) => void;
  /** True when playback comes out of the built-in speaker, where the microphone picks it up. */
  isSpeakerOutput: () => boolean;
};
