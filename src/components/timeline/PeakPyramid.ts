import { PEAK_INTERVAL_MS } from '../../media/peaks';
import { clampNumber } from '../../utils/clampNumber';

/** Level 0 holds the peaks. Each element of a later level is the maximum of two in the previous one. */
export type PeakPyramid = Uint8Array[];

export function createPeakPyramid(peaks: Uint8Array): PeakPyramid {
  const levels = [peaks];
  for (let level = peaks; level.length > 1; level = levels[levels.length - 1]) {
    const nextLevel = new Uint8Array(Math.ceil(level.length / 2));
    for (let index = 0; index < level.length; index++) {
      if (level[index] > nextLevel[index >> 1]) nextLevel[index >> 1] = level[index];
    }
    levels.push(nextLevel);
  }
  return levels;
}

/**
 * Returns the peak of each of `barCount` consecutive intervals of `barMs`. Bar 0 starts at time 0.
 * It reads at most five elements per bar, whatever `barMs` is.
 */
export function readBarPeaks(
  pyramid: PeakPyramid,
  barMs: number,
  firstBarIndex: number,
  barCount: number,
): number[] {
  'worklet';
  // The coarsest level with at least two elements per bar.
  const idealLevelIndex = Math.floor(Math.log2(barMs / PEAK_INTERVAL_MS)) - 1;
  const levelIndex = clampNumber(idealLevelIndex, 0, pyramid.length - 1);
  const level = pyramid[levelIndex];
  const elementsPerBar = barMs / (PEAK_INTERVAL_MS * 2 ** levelIndex);

  const barPeaks: number[] = [];
  for (let barIndex = firstBarIndex; barIndex < firstBarIndex + barCount; barIndex++) {
    const startIndex = Math.floor(barIndex * elementsPerBar);
    const endIndex = Math.max(startIndex + 1, Math.floor((barIndex + 1) * elementsPerBar));
    let peak = 0;
    for (let index = startIndex; index < endIndex && index < level.length; index++) {
      if (level[index] > peak) peak = level[index];
    }
    barPeaks.push(peak);
  }
  return barPeaks;
}
