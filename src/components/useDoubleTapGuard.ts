import { useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '../theme/tokens';

/** Returns `action` wrapped so that a double tap runs it once, even when it finishes between taps. */
export function useDoubleTapGuard(action: () => void): () => void {
  const lastRunMsRef = useRef(-Infinity);
  return () => {
    const nowMs = performance.now();
    if (nowMs - lastRunMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastRunMsRef.current = nowMs;
    action();
  };
}
