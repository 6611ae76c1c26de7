import { parseTimeText } from './parseTimeText';

test.each([
  ['65', 65_000],
  ['65.5', 65_500],
  [' 1:05,25 ', 65_250],
  ['1:02:03', 3_723_000],
  ['１：０５', 65_000],
])('%j is %d ms', (text, expectedMs) => {
  expect(parseTimeText(text)).toBe(expectedMs);
});

test.each(['', 'abc', '-5', '1:60', '1:5', '1e3', '1:00:00:00', '5.'])('%j is rejected', (text) => {
  expect(parseTimeText(text)).toBeNull();
});
