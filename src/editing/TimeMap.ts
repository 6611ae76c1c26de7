import type { TimeRange } from '../media/RenderPlan';
import { clampNumber } from '../utils/clampNumber';

import { getTrimRange, type EditRecipe, type SourceClips } from './EditRecipe';
import { getRangeLengthMs, getTotalLengthMs, subtractRanges } from './timeRanges';

/**
 * Relates source time, in which the whole source clips follow one another, to output time, which is
 * the position in the copy.
 */
export type TimeMap = {
  /** The extent of each source clip, in source time. */
  clipRanges: TimeRange[];
  /** The parts that reach the copy, in source time and ascending order. */
  keptRanges: TimeRange[];
  speed: number;
  outputDurationMs: number;
};

export function getClipRanges(clips: readonly { durationMs: number }[]): TimeRange[] {
  let endMs = 0;
  return clips.map((clip) => {
    const startMs = endMs;
    endMs += clip.durationMs;
    return { startMs, endMs };
  });
}

export function createTimeMap(recipe: EditRecipe, clips: SourceClips): TimeMap {
  const clipRanges = getClipRanges(clips);
  const keptRanges = [...subtractRanges(getTrimRange(recipe), recipe.cuts), ...clipRanges.slice(1)];
  const outputDurationMs = getTotalLengthMs(keptRanges) / recipe.speed;
  return { clipRanges, keptRanges, speed: recipe.speed, outputDurationMs };
}

/** Returns the map of an unedited source. */
export function createIdentityTimeMap(durationMs: number): TimeMap {
  const ranges = [{ startMs: 0, endMs: durationMs }];
  return { clipRanges: ranges, keptRanges: ranges, speed: 1, outputDurationMs: durationMs };
}

/** A removed `sourceMs` maps to the splice that replaces it. */
export function mapSourceToOutputMs(timeMap: TimeMap, sourceMs: number): number {
  let keptMs = 0;
  for (const range of timeMap.keptRanges) {
    keptMs += clampNumber(sourceMs, range.startMs, range.endMs) - range.startMs;
  }
  return keptMs / timeMap.speed;
}

/** An `outputMs` on a splice maps to the start of the later range. */
export function mapOutputToSourceMs(timeMap: TimeMap, outputMs: number): number {
  let remainingMs = Math.max(0, outputMs) * timeMap.speed;
  let endMs = 0;
  for (const range of timeMap.keptRanges) {
    if (remainingMs < getRangeLengthMs(range)) return range.startMs + remainingMs;
    remainingMs -= getRangeLengthMs(range);
    endMs = range.endMs;
  }
  return endMs;
}
