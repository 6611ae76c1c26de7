import { useEffect, useReducer } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * Holds the value that a drag shows on the UI thread, or null. `releaseDraft` clears it after the
 * next render: clearing it at once would show the previous React state for a frame.
 */
export function useDragDraft<Value>() {
  const draft = useSharedValue<Value | null>(null);
  const [releaseCount, releaseDraft] = useReducer((count: number) => count + 1, 0);
  useEffect(() => draft.set(null), [draft, releaseCount]);
  return { draft, releaseDraft };
}
