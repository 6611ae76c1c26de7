import { resamplePeaks } from '../media/peaks';

const OVERVIEW_PEAK_COUNT = 12;
const SAMPLES_PER_OVERVIEW_PEAK = 8;

/**
 * Returns the few bars of a list row's tile, scaled to full height. Each is the level of a short
 * interval: the maxima of long intervals would make every recording look like the same block.
 */
export function createOverviewPeaks(peaks: Uint8Array): number[] {
  const levels = resamplePeaks(peaks, OVERVIEW_PEAK_COUNT * SAMPLES_PER_OVERVIEW_PEAK).filter(
    (_, index) => index % SAMPLES_PER_OVERVIEW_PEAK === SAMPLES_PER_OVERVIEW_PEAK / 2,
  );
  const maximumLevel = Math.max(...levels, 1);
  // Squaring undoes the square root of `encodePeak`, which flattens a drawing this small.
  return Array.from(levels, (level) => Math.round(255 * (level / maximumLevel) ** 2));
}
