import type { RangeEdge } from '../../components/timeline/HandlePair';
import type { TimeRange } from '../../media/RenderPlan';
import { clampNumber } from '../../utils/clampNumber';

type Limits = { durationMs: number; minimumLengthMs: number };

/** During playback, "previous" must pass the marker that it has just jumped to. */
const PREVIOUS_MARKER_TOLERANCE_MS = 1000;

/** Returns the last `lengthMs` of a buffer, or all of it when it is shorter. */
export function getFinalRange(durationMs: number, lengthMs: number): TimeRange {
  return { startMs: Math.max(0, durationMs - lengthMs), endMs: durationMs };
}

/** Moves `edge` to `timeMs`, and the other edge as far as the minimum length requires. */
export function moveEdge(
  range: TimeRange,
  edge: RangeEdge,
  timeMs: number,
  { durationMs, minimumLengthMs }: Limits,
): TimeRange {
  if (edge === 'startMs') {
    const startMs = clampNumber(Math.round(timeMs), 0, durationMs - minimumLengthMs);
    return { startMs, endMs: Math.max(range.endMs, startMs + minimumLengthMs) };
  }
  const endMs = clampNumber(Math.round(timeMs), minimumLengthMs, durationMs);
  return { startMs: Math.min(range.startMs, endMs - minimumLengthMs), endMs };
}

/** `markersMs` is in ascending order. */
export function findPreviousMarkerMs(markersMs: readonly number[], positionMs: number) {
  return markersMs.findLast((markerMs) => markerMs < positionMs - PREVIOUS_MARKER_TOLERANCE_MS);
}

/** `markersMs` is in ascending order. */
export function findNextMarkerMs(markersMs: readonly number[], positionMs: number) {
  return markersMs.find((markerMs) => markerMs > positionMs);
}
