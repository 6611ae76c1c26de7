import type { TimeRange } from '../media/RenderPlan';

import { mapSourceToOutputMs, type TimeMap } from './TimeMap';
import { getRangeLengthMs, getTotalLengthMs, intersectRanges, shiftRange } from './timeRanges';

/** Moves the markers of source clip `clipIndex` into the copy, and drops those in removed parts. */
export function mapMarkers<Marker extends { offsetMs: number }>(
  timeMap: TimeMap,
  clipIndex: number,
  markers: readonly Marker[],
): Marker[] {
  const clipRange = timeMap.clipRanges[clipIndex];
  const keptRanges = intersectRanges(timeMap.keptRanges, clipRange);
  return markers.flatMap((marker) => {
    const sourceMs = clipRange.startMs + marker.offsetMs;
    const isKept = keptRanges.some((range) => range.startMs <= sourceMs && sourceMs <= range.endMs);
    return isKept ? [{ ...marker, offsetMs: getRoundedOutputMs(timeMap, sourceMs) }] : [];
  });
}

/**
 * Moves the transcript segments of source clip `clipIndex` into the copy. A segment's text has no
 * word times and cannot be split, so the segment is kept when at least half of its audio is.
 */
export function mapTranscriptSegments<Segment extends TimeRange>(
  timeMap: TimeMap,
  clipIndex: number,
  segments: readonly Segment[],
): Segment[] {
  const clipRange = timeMap.clipRanges[clipIndex];
  const keptRanges = intersectRanges(timeMap.keptRanges, clipRange);
  return segments.flatMap((segment) => {
    const keptParts = intersectRanges(keptRanges, shiftRange(segment, clipRange.startMs));
    if (keptParts.length === 0 || getTotalLengthMs(keptParts) < getRangeLengthMs(segment) / 2) {
      return [];
    }
    const startMs = getRoundedOutputMs(timeMap, keptParts[0].startMs);
    const endMs = getRoundedOutputMs(timeMap, keptParts[keptParts.length - 1].endMs);
    return [{ ...segment, startMs, endMs }];
  });
}

function getRoundedOutputMs(timeMap: TimeMap, sourceMs: number): number {
  return Math.round(mapSourceToOutputMs(timeMap, sourceMs));
}
