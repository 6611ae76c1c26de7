import { encodePeak, resamplePeaks } from './peaks';

it('maps magnitudes to bytes on a square-root scale', () => {
  expect([0, 8192, 32_768].map(encodePeak)).toEqual([0, 128, 255]);
});

it('keeps the maximum of each bar when reducing', () => {
  expect([...resamplePeaks(Uint8Array.of(1, 9, 2, 3, 7, 4), 2)]).toEqual([9, 7]);
});

it('repeats peaks when there are more bars than peaks', () => {
  expect([...resamplePeaks(Uint8Array.of(1, 9), 4)]).toEqual([1, 1, 9, 9]);
});
