import type { TimeRange } from '../media/RenderPlan';

export function getRangeLengthMs(range: TimeRange): number {
  return range.endMs - range.startMs;
}

export function getTotalLengthMs(ranges: readonly TimeRange[]): number {
  return ranges.reduce((totalMs, range) => totalMs + getRangeLengthMs(range), 0);
}

export function shiftRange(range: TimeRange, offsetMs: number): TimeRange {
  return { startMs: range.startMs + offsetMs, endMs: range.endMs + offsetMs };
}

/** Returns the non-empty parts of `ranges` that are inside `bounds`. */
export function intersectRanges(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .map((range) => ({
      startMs: Math.max(range.startMs, bounds.startMs),
      endMs: Math.min(range.endMs, bounds.endMs),
    }))
    .filter((range) => range.startMs < range.endMs);
}

/** Returns the parts of `range` that no element of `removedRanges` covers, in ascending order. */
export function subtractRanges(range: TimeRange, removedRanges: readonly TimeRange[]): TimeRange[] {
  const sortedRanges = intersectRanges(removedRanges, range).sort(
    (left, right) => left.startMs - right.startMs,
  );
  const remainingRanges: TimeRange[] = [];
  let startMs = range.startMs;
  for (const removedRange of sortedRanges) {
    if (removedRange.startMs > startMs) {
      remainingRanges.push({ startMs, endMs: removedRange.startMs });
    }
    startMs = Math.max(startMs, removedRange.endMs);
  }
  if (startMs < range.endMs) remainingRanges.push({ startMs, endMs: range.endMs });
  return remainingRanges;
}
