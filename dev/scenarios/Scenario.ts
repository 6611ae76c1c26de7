import type { Runtime } from '../../src/startRuntime';
import type { DevServices } from '../createDevServices';

/** A named start state of the preview. It begins with empty storage and onboarding completed. */
export type Scenario = {
  isPremium?: boolean;
  hasSampleClips?: boolean;
  showsOnboarding?: boolean;
  /** Configures fakes before the runtime starts. */
  prepareServices?: (services: DevServices) => void | Promise<void>;
  /** Creates data before the first render. */
  prepareRuntime?: (runtime: Runtime, services: DevServices) => void | Promise<void>;
};
