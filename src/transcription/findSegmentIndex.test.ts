import { findSegmentIndex } from './findSegmentIndex';

const SEGMENTS = [{ startMs: 1_000 }, { startMs: 5_000 }, { startMs: 9_000 }];

test.each([
  [999, -1],
  [1_000, 0],
  [8_999, 1],
  [60_000, 2],
])('position %i ms is in segment %i', (positionMs, expected) => {
  expect(findSegmentIndex(SEGMENTS, positionMs)).toBe(expected);
});
