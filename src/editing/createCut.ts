import type { TimeRange } from '../media/RenderPlan';

import { getTrimRange, type EditRecipe } from './EditRecipe';
import { getRangeLengthMs, subtractRanges } from './timeRanges';

const ROUNDING_MS = 100;

/**
 * Returns a new cut, a tenth of the trimmed length long. It starts at `playheadMs` when that is
 * inside a kept part, and otherwise in the middle of the longest kept part.
 */
export function createCut(recipe: EditRecipe, playheadMs: number): TimeRange {
  const trimRange = getTrimRange(recipe);
  const keptRanges = subtractRanges(trimRange, recipe.cuts).sort(
    (left, right) => getRangeLengthMs(right) - getRangeLengthMs(left),
  );
  const playheadRange = keptRanges.find(
    ({ startMs, endMs }) => startMs < playheadMs && playheadMs < endMs,
  );
  const range = playheadRange ?? keptRanges.at(0) ?? trimRange;
  const requestedMs = playheadRange ? playheadMs : (range.startMs + range.endMs) / 2;
  const startMs = Math.max(range.startMs, Math.floor(requestedMs / ROUNDING_MS) * ROUNDING_MS);
  const lengthMs = Math.ceil(getRangeLengthMs(trimRange) / 10 / ROUNDING_MS) * ROUNDING_MS;
  return { startMs, endMs: Math.min(startMs + lengthMs, range.endMs) };
}
