import type { Scenario } from './Scenario';

export const CLIP_DETAIL_SCENARIOS: Record<string, Scenario> = {};
