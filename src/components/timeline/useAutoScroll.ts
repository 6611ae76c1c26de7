import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';

import type { TimeRange } from '../../media/RenderPlan';

import { MAXIMUM_PLAYBACK_STEP_MS } from './usePlayheadPosition';
import type { ViewportControl } from './useViewport';
import { isTimeVisible } from './viewport';

type Targets = {
  playheadMs: DerivedValue<number>;
  handleRange: DerivedValue<TimeRange | null>;
  isDragging: DerivedValue<boolean>;
};

/** Scrolls to the playhead or a handle when something other than a drag moves it out of view. */
export function useAutoScroll(
  { viewport, scrollToTime }: ViewportControl,
  { playheadMs, handleRange, isDragging }: Targets,
): void {
  useAnimatedReaction(
    () => playheadMs.get(),
    (timeMs, previousMs) => {
      if (previousMs === null || isDragging.get() || isTimeVisible(viewport.get(), timeMs)) return;
      if (Math.abs(timeMs - previousMs) >= MAXIMUM_PLAYBACK_STEP_MS) scrollToTime(timeMs, 0.5);
      // A playhead that the user has panned away from is not followed.
      else if (isTimeVisible(viewport.get(), previousMs)) scrollToTime(timeMs, 0);
    },
  );

  useAnimatedReaction(
    () => handleRange.get(),
    (range, previousRange) => {
      if (!range || !previousRange || isDragging.get()) return;
      const hasStartMoved = range.startMs !== previousRange.startMs;
      const hasEndMoved = range.endMs !== previousRange.endMs;
      // Both edges change when another tool is selected.
      if (hasStartMoved === hasEndMoved) return;
      const timeMs = hasStartMoved ? range.startMs : range.endMs;
      if (!isTimeVisible(viewport.get(), timeMs)) scrollToTime(timeMs, 0.5);
    },
  );
}
