/**
 * Returns `barCount` levels, each halfway between the mean and the maximum of its `peaks`. The
 * maximum alone draws a long clip as a block, since one cough fills a bar that spans a minute.
 */
export function computeSeekBars(peaks: Uint8Array, barCount: number): Uint8Array {
  const peaksPerBar = peaks.length / barCount;
  return new Uint8Array(barCount).map((_, barIndex) => {
    const startIndex = Math.floor(barIndex * peaksPerBar);
    const endIndex = Math.ceil((barIndex + 1) * peaksPerBar);
    return computeLevel(peaks.subarray(startIndex, endIndex));
  });
}

function computeLevel(peaks: Uint8Array): number {
  if (peaks.length === 0) return 0;
  let sum = 0;
  let maximum = 0;
  for (let index = 0; index < peaks.length; index++) {
    const peak = peaks[index];
    sum += peak;
    if (peak > maximum) maximum = peak;
  }
  return (sum / peaks.length + maximum) / 2;
}
