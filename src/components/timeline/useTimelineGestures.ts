import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import { clampNumber } from '../../utils/clampNumber';
import { playHaptic } from '../playHaptic';
import { useDragDraft } from '../useDragDraft';

import { findDragTarget, snapTime, type DragTarget, type HandlePair } from './HandlePair';
import { usePlayheadPosition } from './usePlayheadPosition';
import type { ViewportControl } from './useViewport';
import { convertXToTime } from './viewport';

type Options = {
  durationMs: number;
  viewportControl: ViewportControl;
  handles: HandlePair | null;
  preview: PreviewPlayer;
};

type TimeTarget = Exclude<DragTarget, 'viewport'>;

/** `timeMs` is under the finger. `reportedMs` is the last time sent to React, snapped for a handle. */
type Drag = { target: TimeTarget; timeMs: number; reportedMs: number };

/** A vertical drag scrolls the screen instead. */
const PAN_ACTIVATION_DISTANCE = 4;

/**
 * Returns the timeline's gesture, and the handle range and playhead to draw. During a drag these
 * follow the finger on the UI thread, ahead of the React state that the drag also updates.
 */
export function useTimelineGestures({ durationMs, viewportControl, handles, preview }: Options) {
  const { viewport, panBy, flingViewport, zoomBy } = viewportControl;
  const range = handles?.range ?? null;
  const limits = handles?.limits ?? null;
  const positionMs = usePlayheadPosition(preview);
  const grab = useSharedValue({ target: 'viewport' as DragTarget, offsetMs: 0, isPinching: false });
  const { draft: drag, releaseDraft } = useDragDraft<Drag>();

  const handleRange = useDerivedValue(() => {
    const current = drag.get();
    if (!range || !current || current.target === 'playhead') return range;
    return { ...range, [current.target]: current.timeMs };
  });
  const playheadMs = useDerivedValue(() => {
    const current = drag.get();
    return current?.target === 'playhead' ? current.timeMs : positionMs.get();
  });

  function reportDrag(target: TimeTarget, timeMs: number): void {
    if (target === 'playhead') preview.scrubPreview(timeMs);
    else handles?.onDrag(target, timeMs);
  }

  function finishDrag(target: TimeTarget, timeMs: number): void {
    if (target === 'playhead') preview.finishScrub();
    else handles?.onCommit(target, timeMs);
    releaseDraft();
  }

  const pan = Gesture.Pan()
    .withTestId('timeline-pan')
    .maxPointers(1)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onBegin(({ x }) => {
      // Stops the inertia of an earlier pan.
      panBy(0);
      const current = viewport.get();
      const target = findDragTarget(current, x, range, positionMs.get());
      if (target === null) {
        const isZoomed = current.visibleMs < durationMs;
        grab.set({ target: isZoomed ? 'viewport' : 'playhead', offsetMs: 0, isPinching: false });
        return;
      }
      const grabbedMs = range && target !== 'playhead' ? range[target] : positionMs.get();
      grab.set({ target, offsetMs: grabbedMs - convertXToTime(current, x), isPinching: false });
    })
    .onStart(() => {
      if (grab.get().target !== 'viewport') scheduleOnRN(playHaptic, 'selection');
    })
    .onChange(({ x, changeX }) => {
      const { target, offsetMs, isPinching } = grab.get();
      if (isPinching) return;
      if (target === 'viewport') return panBy(changeX);
      const fingerMs = convertXToTime(viewport.get(), x) + offsetMs;
      const bounds =
        limits && target !== 'playhead' ? limits[target] : { startMs: 0, endMs: durationMs };
      const timeMs = clampNumber(fingerMs, bounds.startMs, bounds.endMs);
      const reportedMs = target === 'playhead' ? timeMs : snapTime(fingerMs, bounds);
      if (reportedMs !== drag.get()?.reportedMs) scheduleOnRN(reportDrag, target, reportedMs);
      drag.set({ target, timeMs, reportedMs });
    })
    .onEnd(({ velocityX }) => {
      const { target, isPinching } = grab.get();
      const current = drag.get();
      if (current) scheduleOnRN(finishDrag, current.target, current.reportedMs);
      else if (target === 'viewport' && !isPinching) flingViewport(velocityX);
    });

  const { seekPreview } = preview;
  const tap = Gesture.Tap()
    .withTestId('timeline-tap')
    .onStart(({ x }) => {
      scheduleOnRN(seekPreview, clampNumber(convertXToTime(viewport.get(), x), 0, durationMs));
    });

  const pinch = Gesture.Pinch()
    .withTestId('timeline-pinch')
    // iOS keeps a one-finger pan active after a second finger lands.
    .onStart(() => grab.set({ ...grab.get(), isPinching: true }))
    .onChange(({ scaleChange, focalX }) =>
      zoomBy(scaleChange, convertXToTime(viewport.get(), focalX)),
    );

  const isDragging = useDerivedValue(() => drag.get() !== null);
  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  return { gesture, handleRange, playheadMs, isDragging };
}
