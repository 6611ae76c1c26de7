import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/fixtures/editArbitraries';
import { PEAK_INTERVAL_MS } from '../../media/peaks';

import { createPeakPyramid, readBarPeaks } from './PeakPyramid';

const PEAK_COUNT = 5000;

test('a single loud peak shows in one bar, at most one bar from its time, at any zoom', () => {
  const barMsArbitrary = fc.integer({ min: PEAK_INTERVAL_MS, max: 20_000 });
  fc.assert(
    fc.property(fc.nat(PEAK_COUNT - 1), barMsArbitrary, (peakIndex, barMs) => {
      const peaks = new Uint8Array(PEAK_COUNT);
      peaks[peakIndex] = 255;
      const barCount = Math.ceil((PEAK_COUNT * PEAK_INTERVAL_MS) / barMs) + 1;
      const expectedIndex = Math.floor((peakIndex * PEAK_INTERVAL_MS) / barMs);

      const bars = readBarPeaks(createPeakPyramid(peaks), barMs, 0, barCount);

      expect(bars.filter((peak) => peak === 255)).toHaveLength(1);
      expect(Math.abs(bars.indexOf(255) - expectedIndex)).toBeLessThanOrEqual(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([60_000, 6 * 3_600_000])(
  'an overview of %d ms reads at most 5 peaks per bar',
  (durationMs) => {
    const barCount = 130;
    const readElements = new Set<string>();
    const pyramid = createPeakPyramid(new Uint8Array(durationMs / PEAK_INTERVAL_MS)).map(
      (level, levelIndex) =>
        new Proxy(level, {
          get: (target, key) => {
            if (key !== 'length') readElements.add(`${levelIndex}:${String(key)}`);
            return Reflect.get(target, key);
          },
        }),
    );

    readBarPeaks(pyramid, durationMs / barCount, 0, barCount);

    expect(readElements.size).toBeGreaterThanOrEqual(barCount);
    expect(readElements.size).toBeLessThanOrEqual(5 * barCount);
  },
);

test('bars without peaks are silent', () => {
  expect(readBarPeaks(createPeakPyramid(new Uint8Array()), 500, 0, 2)).toEqual([0, 0]);
});
