import { useMemo } from 'react';
import { useDerivedValue, useSharedValue, withDecay } from 'react-native-reanimated';

import type { TimeRange } from '../../media/RenderPlan';

import { clampViewport, getMsPerPoint, zoomViewport } from './viewport';

export type ViewportControl = ReturnType<typeof useViewport>;

/** Holds the viewport on the UI thread. Every function is a worklet that either thread can call. */
export function useViewport(durationMs: number, width: number, initialRange?: TimeRange) {
  const startMs = useSharedValue(initialRange?.startMs ?? 0);
  // Infinity shows the whole timeline, also after a join has made it longer.
  const visibleMs = useSharedValue(
    initialRange ? initialRange.endMs - initialRange.startMs : Infinity,
  );
  const viewport = useDerivedValue(() =>
    clampViewport({ startMs: startMs.get(), visibleMs: visibleMs.get(), width }, durationMs),
  );

  return useMemo(() => {
    // `viewport` follows once per frame, and several touch events can arrive in one frame.
    const getViewport = () => {
      'worklet';
      const requestedViewport = { startMs: startMs.get(), visibleMs: visibleMs.get(), width };
      return clampViewport(requestedViewport, durationMs);
    };
    return {
      viewport,
      zoomBy: (scale: number, anchorMs: number) => {
        'worklet';
        const zoomedViewport = zoomViewport(getViewport(), scale, anchorMs, durationMs);
        startMs.set(zoomedViewport.startMs);
        visibleMs.set(zoomedViewport.visibleMs < durationMs ? zoomedViewport.visibleMs : Infinity);
      },
      panBy: (distanceX: number) => {
        'worklet';
        const current = getViewport();
        startMs.set(current.startMs - distanceX * getMsPerPoint(current));
      },
      /** Continues a pan with inertia. `velocityX` is in points per second. */
      flingViewport: (velocityX: number) => {
        'worklet';
        const current = getViewport();
        startMs.set(current.startMs);
        startMs.set(
          withDecay({
            velocity: -velocityX * getMsPerPoint(current),
            clamp: [0, Math.max(1, durationMs - current.visibleMs)],
          }),
        );
      },
      /** Scrolls `timeMs` to `fraction` of the visible time. */
      scrollToTime: (timeMs: number, fraction: number) => {
        'worklet';
        startMs.set(timeMs - getViewport().visibleMs * fraction);
      },
    };
  }, [viewport, startMs, visibleMs, durationMs, width]);
}
