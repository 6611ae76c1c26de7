import type { TimeRange } from '../media/RenderPlan';

const MINIMUM_LOOP_MS = 500;

/**
 * Moves one end of `range` to `positionMs`. The other end returns to the clip's edge when it would
 * leave less than the minimum length. Null stands for the whole clip.
 */
export function moveLoopPoint(
  range: TimeRange | null,
  point: keyof TimeRange,
  positionMs: number,
  durationMs: number,
): TimeRange | null {
  const candidates = [
    { startMs: 0, endMs: durationMs, ...range, [point]: positionMs },
    { startMs: 0, endMs: durationMs, [point]: positionMs },
  ];
  const movedRange = candidates.find(({ startMs, endMs }) => endMs - startMs >= MINIMUM_LOOP_MS);
  if (!movedRange) return range;
  return movedRange.startMs === 0 && movedRange.endMs === durationMs ? null : movedRange;
}
