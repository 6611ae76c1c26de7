import { findPreviousMarkerMs, moveEdge } from './selectionRules';

const range = { startMs: 30_000, endMs: 60_000 };
const limits = { durationMs: 100_000, minimumLengthMs: 15_000 };

test.each([
  ['startMs', 10_000, { startMs: 10_000, endMs: 60_000 }],
  ['startMs', 70_000, { startMs: 70_000, endMs: 85_000 }],
  ['startMs', 99_000, { startMs: 85_000, endMs: 100_000 }],
  ['endMs', 35_000, { startMs: 20_000, endMs: 35_000 }],
  ['endMs', 1000, { startMs: 0, endMs: 15_000 }],
] as const)('moving %s to %d keeps the minimum length: %j', (edge, timeMs, expectedRange) => {
  expect(moveEdge(range, edge, timeMs, limits)).toEqual(expectedRange);
});

test('the previous marker is not the one that playback has just left', () => {
  expect(findPreviousMarkerMs([5000, 20_000], 20_400)).toBe(5000);
});
