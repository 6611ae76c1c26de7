import type { Scenario } from './Scenario';

export const SPEECH_SCENARIOS: Record<string, Scenario> = {};
