import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { getTierLimits, type PremiumFeature } from '../billing/getTierLimits';
import { useTierLimits } from '../billing/useTierLimits';
import { useRuntime } from '../RuntimeContext';

export type PremiumGate = {
  isLocked: boolean;
  /** Runs `action` now, or opens the Paywall and runs it when the user returns with Premium. */
  runWhenUnlocked: (action?: () => void) => void;
};

export function usePremiumGate(feature: PremiumFeature): PremiumGate {
  const { entitlement } = useRuntime();
  const isLocked = useTierLimits().lockedFeatures.includes(feature);
  const pendingActionRef = useRef<(() => void) | undefined>(undefined);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = undefined;
      const { lockedFeatures } = getTierLimits(entitlement.store.getState());
      if (!lockedFeatures.includes(feature)) pendingAction?.();
    }, [entitlement, feature]),
  );

  return {
    isLocked,
    runWhenUnlocked: (action) => {
      if (!isLocked) return action?.();
      pendingActionRef.current = action;
      router.navigate({ pathname: '/paywall', params: { feature } });
    },
  };
}
