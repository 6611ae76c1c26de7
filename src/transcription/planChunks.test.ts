import fc from 'fast-check';

import { PEAK_INTERVAL_MS } from '../media/peaks';
import type { TimeRange } from '../media/RenderPlan';

import { planChunks } from './planChunks';

function createPeaks(durationMs: number, silences: TimeRange[] = []): Uint8Array {
  const peaks = new Uint8Array(Math.ceil(durationMs / PEAK_INTERVAL_MS)).fill(120);
  for (const { startMs, endMs } of silences) {
    peaks.fill(0, startMs / PEAK_INTERVAL_MS, endMs / PEAK_INTERVAL_MS);
  }
  return peaks;
}

test('a recording of 50 s is one chunk', () => {
  expect([...planChunks(createPeaks(50_000), 50_000)]).toEqual([{ startMs: 0, endMs: 50_000 }]);
});

test('a split falls in the middle of a pause', () => {
  const peaks = createPeaks(70_000, [{ startMs: 41_000, endMs: 41_400 }]);

  expect([...planChunks(peaks, 70_000)]).toEqual([
    { startMs: 0, endMs: 41_200 },
    { startMs: 41_200, endMs: 70_000 },
  ]);
});

test('a pause is preferred to a gap inside a word', () => {
  const pause = { startMs: 33_000, endMs: 33_400 };
  const peaks = createPeaks(70_000, [pause, { startMs: 45_000, endMs: 45_100 }]);

  expect([...planChunks(peaks, 70_000)][0].endMs).toBe(33_200);
});

test('a recording without sound has no chunks', () => {
  expect([...planChunks(new Uint8Array(4_000), 200_000)]).toEqual([]);
});

test('chunks of 2 to 50 s cover any recording with sound exactly once', () => {
  const levels = fc.uint8Array({ min: 20, minLength: 1, maxLength: 300 });
  fc.assert(
    fc.property(fc.integer({ min: 2_000, max: 300_000 }), levels, (durationMs, pattern) => {
      const peaks = createPeaks(durationMs).map((_, index) => pattern[index % pattern.length]);

      const chunks = [...planChunks(peaks, durationMs)];

      const startTimes = chunks.map((chunk) => chunk.startMs);
      expect([...startTimes, durationMs]).toEqual([0, ...chunks.map((chunk) => chunk.endMs)]);
      for (const { startMs, endMs } of chunks) {
        expect(endMs - startMs).toBeGreaterThanOrEqual(2_000);
        expect(endMs - startMs).toBeLessThanOrEqual(50_000);
      }
    }),
    { numRuns: 40 },
  );
});
