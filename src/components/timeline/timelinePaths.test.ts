import { PEAK_INTERVAL_MS } from '../../media/peaks';
import { BAR_PITCH } from '../waveform/createBarPath';

import { createPeakPyramid } from './PeakPyramid';
import { createFadePath, createStampPath, createWaveformPaths } from './timelinePaths';
import { TIMELINE_INSET } from './viewport';

/** 100 bars fit between the insets. */
const WIDTH = 100 * BAR_PITCH + 2 * TIMELINE_INSET;
const SIX_HOURS_MS = 6 * 3_600_000;

function countSubpaths(path: string): number {
  return path.split('M').length - 1;
}

function countBars(
  durationMs: number,
  visibleMs: number,
  keptRanges = [{ startMs: 0, endMs: durationMs }],
) {
  const { keptPath, removedPath } = createWaveformPaths(
    createPeakPyramid(new Uint8Array(durationMs / PEAK_INTERVAL_MS)),
    { startMs: 0, visibleMs, width: WIDTH },
    { durationMs, keptRanges, height: 100, volume: 1 },
  );
  return { kept: countSubpaths(keptPath), removed: countSubpaths(removedPath) };
}

test.each([
  [60_000, 60_000, 100],
  [SIX_HOURS_MS, SIX_HOURS_MS, 100],
  [60_000, 3000, 108],
  [SIX_HOURS_MS, 3000, 108],
])('a clip of %d ms with %d ms visible draws %d bars', (durationMs, visibleMs, expectedCount) => {
  expect(countBars(durationMs, visibleMs).kept).toBe(expectedCount);
});

test('bars outside the kept ranges go to the other path', () => {
  const keptRanges = [
    { startMs: 6000, endMs: 18_000 },
    { startMs: 30_000, endMs: 36_000 },
  ];

  expect(countBars(60_000, 60_000, keptRanges)).toEqual({ kept: 30, removed: 70 });
});

const zoomedViewport = { startMs: 20_000, visibleMs: 10_000, width: WIDTH };

test('only visible markers are drawn', () => {
  expect(countSubpaths(createStampPath(zoomedViewport, [1000, 25_000, 50_000], 'v1'))).toBe(1);
});

test('a fade is drawn only while a part of it is visible', () => {
  expect(createFadePath(zoomedViewport, 0, 5000, 100)).toBe('');
  expect(createFadePath(zoomedViewport, 16_000, 21_000, 100)).not.toBe('');
});
