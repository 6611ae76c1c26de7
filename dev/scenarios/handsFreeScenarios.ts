import type { Scenario } from './Scenario';

export const HANDS_FREE_SCENARIOS: Record<string, Scenario> = {
  'android-shortcuts': {
    prepareServices: (services) => {
      services.handsFreePlatform = 'android';
    },
  },
};
