import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';

/** A larger change of the position is a seek or a cut. */
export const MAXIMUM_PLAYBACK_STEP_MS = 300;

/** Interpolates between the player's position events. */
const PLAYBACK_TIMING = { duration: 60, easing: Easing.linear };

/** Follows the position of `preview` without rendering. */
export function usePlayheadPosition(preview: PreviewPlayer): SharedValue<number> {
  const positionMs = useSharedValue(preview.store.getState().positionMs);
  useEffect(
    () =>
      preview.store.subscribe((state, previousState) => {
        const stepMs = Math.abs(state.positionMs - previousState.positionMs);
        if (stepMs === 0) return;
        const isContinuous = state.status === 'playing' && stepMs < MAXIMUM_PLAYBACK_STEP_MS;
        positionMs.set(
          isContinuous ? withTiming(state.positionMs, PLAYBACK_TIMING) : state.positionMs,
        );
      }),
    [preview, positionMs],
  );
  return positionMs;
}
