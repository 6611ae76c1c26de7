import type { Scenario } from './Scenario';

export const EDITOR_SCENARIOS: Record<string, Scenario> = {};
