import type { Scenario } from './Scenario';

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {};
