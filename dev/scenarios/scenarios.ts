import { CLIP_DETAIL_SCENARIOS } from './clipDetailScenarios';
import { EDITOR_SCENARIOS } from './editorScenarios';
import { HANDS_FREE_SCENARIOS } from './handsFreeScenarios';
import { LIBRARY_SCENARIOS } from './libraryScenarios';
import { RECORDING_SCENARIOS } from './recordingScenarios';
import type { Scenario } from './Scenario';
import { SPEECH_SCENARIOS } from './speechScenarios';

export const SCENARIOS: Record<string, Scenario> = {
  'first-launch': {
    showsOnboarding: true,
    hasSampleClips: true,
    prepareServices: ({ permissionService }) => {
      permissionService.statuses = {
        microphone: 'undetermined',
        camera: 'undetermined',
        speech: 'undetermined',
        notifications: 'undetermined',
      };
    },
  },
  empty: {},
  library: { hasSampleClips: true },
  premium: { hasSampleClips: true, isPremium: true },
  'store-unreachable': {
    prepareServices: ({ billing }) => void (billing.behavior = 'unreachable'),
  },
  'purchase-pending': { prepareServices: ({ billing }) => void (billing.behavior = 'pending') },
  'start-failure': {
    prepareServices: (services) => {
      services.openSqlConnection = () => Promise.reject(new Error('Simulated SQLITE_CANTOPEN'));
    },
  },
  ...RECORDING_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...CLIP_DETAIL_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...SPEECH_SCENARIOS,
  ...HANDS_FREE_SCENARIOS,
};
