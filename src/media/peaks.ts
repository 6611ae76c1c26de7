/** A waveform is one byte per 50 ms: the interval's peak level, from `encodePeak`. */
export const PEAK_INTERVAL_MS = 50;

/** Maps a sample magnitude (0 to 32768) to 0 to 255. The square root keeps quiet sound visible. */
export function encodePeak(magnitude: number): number {
  return Math.round(255 * Math.sqrt(magnitude / 32768));
}

/** Returns `barCount` maxima of `peaks`. */
export function resamplePeaks(peaks: Uint8Array, barCount: number): Uint8Array {
  const bars = new Uint8Array(barCount);
  const peaksPerBar = peaks.length / barCount;
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const startIndex = Math.floor(barIndex * peaksPerBar);
    const endIndex = Math.max(startIndex + 1, Math.floor((barIndex + 1) * peaksPerBar));
    for (let index = startIndex; index < endIndex; index++) {
      if (peaks[index] > bars[barIndex]) bars[barIndex] = peaks[index];
    }
  }
  return bars;
}
