import { findDragTarget, snapTime } from './HandlePair';
import { convertTimeToX } from './viewport';

const viewport = { startMs: 0, visibleMs: 60_000, width: 390 };
const range = { startMs: 10_000, endMs: 50_000 };
const getX = (timeMs: number) => convertTimeToX(viewport, timeMs);

describe('findDragTarget', () => {
  test('reaches a handle from 25 points inside the range', () => {
    expect(findDragTarget(viewport, getX(50_000) - 25, range, 0)).toBe('endMs');
  });

  test('prefers a handle to a playhead on its edge', () => {
    expect(findDragTarget(viewport, getX(10_000), range, 10_000)).toBe('startMs');
  });

  test('prefers a playhead under the finger to a handle in reach', () => {
    expect(findDragTarget(viewport, getX(14_000), range, 14_000)).toBe('playhead');
  });

  test('tells coinciding edges apart by the side of the touch', () => {
    const emptyRange = { startMs: 30_000, endMs: 30_000 };

    expect(findDragTarget(viewport, getX(30_000) - 2, emptyRange, 0)).toBe('startMs');
    expect(findDragTarget(viewport, getX(30_000) + 2, emptyRange, 0)).toBe('endMs');
  });

  test('finds nothing far from the handles and the playhead', () => {
    expect(findDragTarget(viewport, getX(30_000), range, 0)).toBeNull();
  });
});

test.each([
  [1234, 1200],
  [-500, 0],
  [60_300, 60_040],
])('snapTime(%d) is %d', (timeMs, expectedMs) => {
  expect(snapTime(timeMs, { startMs: 0, endMs: 60_040 })).toBe(expectedMs);
});
