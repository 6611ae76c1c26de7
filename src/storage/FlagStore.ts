type FlagName = 'onboardingCompleted' | 'videoConsentShown';

/** One-time flags that live outside the database. */
export type FlagStore = {
  hasFlag: (name: FlagName) => Promise<boolean>;
  setFlag: (name: FlagName) => Promise<void>;
};
