import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import type { TimeRange } from '../../media/RenderPlan';
import { clampNumber } from '../../utils/clampNumber';

import { convertTimeToX, type Viewport } from './viewport';

export type RangeEdge = keyof TimeRange;

/** The two draggable edges of a range on the timeline. */
export type HandlePair = {
  /** The range of `fade` is the part at full volume. */
  kind: 'trim' | 'cut' | 'fade';
  range: TimeRange;
  /** The interval that each edge can move in. */
  limits: Record<RangeEdge, TimeRange>;
  labels: Record<RangeEdge, string>;
  /** Called repeatedly during a drag. */
  onDrag: (edge: RangeEdge, timeMs: number) => void;
  /** Called at the end of a drag, and for a screen reader's adjustment. */
  onCommit: (edge: RangeEdge, timeMs: number) => void;
};

export type DragTarget = RangeEdge | 'playhead' | 'viewport';

export const RANGE_EDGES = ['startMs', 'endMs'] as const;
export const HANDLE_WIDTH = 16;
const HANDLE_TARGET_WIDTH = 72;
export const TIME_STEP_MS = 100;
const PLAYHEAD_TARGET_WIDTH = 44;

/** Returns the limits that keep `range` inside `bounds` and at least `minimumLengthMs` long. */
export function getEdgeLimits(
  range: TimeRange,
  bounds: TimeRange,
  minimumLengthMs: number,
): HandlePair['limits'] {
  return {
    startMs: { startMs: bounds.startMs, endMs: Math.max(0, range.endMs - minimumLengthMs) },
    endMs: {
      startMs: Math.min(range.startMs + minimumLengthMs, bounds.endMs),
      endMs: bounds.endMs,
    },
  };
}

/** Makes a dragged handle move the playhead, so that a video shows the frame at that edge. */
export function linkPlayheadToHandles(handles: HandlePair, preview: PreviewPlayer): HandlePair {
  return {
    ...handles,
    onDrag: (edge, timeMs) => {
      handles.onDrag(edge, timeMs);
      preview.pausePreview();
      preview.seekPreview(timeMs);
    },
  };
}

/** Rounds before it clamps, so that a limit between two steps can be reached. */
export function snapTime(timeMs: number, limits: TimeRange): number {
  'worklet';
  const roundedMs = Math.round(timeMs / TIME_STEP_MS) * TIME_STEP_MS;
  return clampNumber(roundedMs, limits.startMs, limits.endMs);
}

/** Returns what a drag from `x` moves: the nearest handle or playhead in reach, or else null. */
export function findDragTarget(
  viewport: Viewport,
  x: number,
  range: TimeRange | null,
  positionMs: number,
): RangeEdge | 'playhead' | null {
  'worklet';
  // A handle is drawn outside its edge, which also tells two coinciding edges apart.
  const startDistance = range
    ? Math.abs(x - convertTimeToX(viewport, range.startMs) + HANDLE_WIDTH / 2)
    : Infinity;
  const endDistance = range
    ? Math.abs(x - convertTimeToX(viewport, range.endMs) - HANDLE_WIDTH / 2)
    : Infinity;
  const handleDistance = Math.min(startDistance, endDistance);
  const playheadDistance = Math.abs(x - convertTimeToX(viewport, positionMs));

  // The playhead often rests on an edge, where the handle has priority.
  const isPlayheadNearer = playheadDistance + HANDLE_WIDTH < handleDistance;
  if (isPlayheadNearer && playheadDistance <= PLAYHEAD_TARGET_WIDTH / 2) return 'playhead';
  if (handleDistance > HANDLE_TARGET_WIDTH / 2) return null;
  return startDistance < endDistance ? 'startMs' : 'endMs';
}
