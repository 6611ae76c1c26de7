import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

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
