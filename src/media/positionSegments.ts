import type { PositionedSegment, VideoSize } from './MediaStages';
import { sumValues } from './planDuration';
import type { CameraSegment } from './RenderPlan';

export type ProbedSegment = CameraSegment & {
  durationMs: number;
  size: VideoSize;
  videoFormatId: string | null;
};

export type TimelineSegment = ProbedSegment & PositionedSegment;

/** Consecutive segments of one video format, and the part of the output that they cover. */
export type SegmentRun = { segments: TimelineSegment[]; startMs: number; endMs: number };

/**
 * Positions each segment by its own end time, so a timing error never reaches the next one. Where
 * two overlap, the earlier one is shortened: samples can be dropped from the end of a segment, but
 * its start holds the keyframe.
 */
export function positionSegments(segments: ProbedSegment[], durationMs: number): TimelineSegment[] {
  const timeline: TimelineSegment[] = [];
  let limitMs = durationMs;
  for (const segment of [...segments].sort((first, second) => second.endMs - first.endMs)) {
    const offsetMs = segment.endMs - segment.durationMs;
    const endMs = Math.min(segment.endMs, limitMs);
    if (endMs <= Math.max(offsetMs, 0)) continue;
    timeline.unshift({ ...segment, offsetMs, endMs });
    limitMs = offsetMs;
  }
  return timeline;
}

/** The runs cover the whole output without a gap. */
export function groupSegmentRuns(timeline: TimelineSegment[], durationMs: number): SegmentRun[] {
  const runs: SegmentRun[] = [];
  for (const segment of timeline) {
    const lastRun = runs.at(-1);
    if (lastRun?.segments[0].videoFormatId === segment.videoFormatId) {
      lastRun.segments.push(segment);
      continue;
    }
    if (lastRun) lastRun.endMs = segment.offsetMs;
    runs.push({ segments: [segment], startMs: lastRun?.endMs ?? 0, endMs: durationMs });
  }
  return runs;
}

/** Returns the segments of the video format that covers the most time. */
export function selectDominantSegments(timeline: TimelineSegment[]): TimelineSegment[] {
  const getCoverageMs = (segments: TimelineSegment[]) =>
    sumValues(segments.map((segment) => segment.endMs - Math.max(segment.offsetMs, 0)));
  return [...new Set(timeline.map((segment) => segment.videoFormatId))]
    .map((formatId) => timeline.filter((segment) => segment.videoFormatId === formatId))
    .sort((first, second) => getCoverageMs(second) - getCoverageMs(first))[0];
}
