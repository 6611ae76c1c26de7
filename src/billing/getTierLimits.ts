import { MAXIMUM_CLIP_SEC } from '../settings/clipLength';

import type { Entitlement } from './loadEntitlement';

export const PREMIUM_FEATURES = ['longClips', 'video', 'editor', 'assistant'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export type TierLimits = {
  maximumClipSec: number;
  lockedFeatures: readonly PremiumFeature[];
};

const FREE_LIMITS: TierLimits = { maximumClipSec: 300, lockedFeatures: PREMIUM_FEATURES };
const PREMIUM_LIMITS: TierLimits = { maximumClipSec: MAXIMUM_CLIP_SEC, lockedFeatures: [] };

/** The one source of the free tier's limits, for screens and commands. */
export function getTierLimits(entitlement: Entitlement): TierLimits {
  return entitlement.premium ? PREMIUM_LIMITS : FREE_LIMITS;
}
