import type { Scenario } from './Scenario';

export const RECORDING_SCENARIOS: Record<string, Scenario> = {};
