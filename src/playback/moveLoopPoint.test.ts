import { moveLoopPoint } from './moveLoopPoint';

const DURATION_MS = 60_000;
const RANGE = { startMs: 10_000, endMs: 20_000 };

it('loops from the first A to the end of the clip', () => {
  expect(moveLoopPoint(null, 'startMs', 5000, DURATION_MS)).toEqual({
    startMs: 5000,
    endMs: 60_000,
  });
});

it('keeps A when B moves after it', () => {
  expect(moveLoopPoint(RANGE, 'endMs', 15_000, DURATION_MS)).toEqual({ ...RANGE, endMs: 15_000 });
});

it('resets B when A moves past it', () => {
  expect(moveLoopPoint(RANGE, 'startMs', 30_000, DURATION_MS)).toEqual({
    startMs: 30_000,
    endMs: 60_000,
  });
});

it('resets A when B moves before it', () => {
  expect(moveLoopPoint(RANGE, 'endMs', 5000, DURATION_MS)).toEqual({ startMs: 0, endMs: 5000 });
});

it('keeps the range when B moves to the start of the clip', () => {
  expect(moveLoopPoint(RANGE, 'endMs', 0, DURATION_MS)).toBe(RANGE);
});

it('returns null for a range that covers the whole clip', () => {
  expect(moveLoopPoint(null, 'startMs', 0, DURATION_MS)).toBeNull();
});
