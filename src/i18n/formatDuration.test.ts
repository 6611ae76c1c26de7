import { formatDuration, formatSpokenDuration, formatTimer } from './formatDuration';

test.each([
  [29_600, '0:30'],
  [285_000, '4:45'],
  [3_723_000, '1:02:03'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('rounds a timer down', () => {
  expect(formatTimer(20_929, 2)).toBe('00:20.92');
});

test.each([
  [1000, '1 second'],
  [120_000, '2 minutes'],
  [90_000, '1 minute 30 seconds'],
])('spells %d ms as "%s"', (durationMs, expected) => {
  expect(formatSpokenDuration(durationMs)).toBe(expected);
});
