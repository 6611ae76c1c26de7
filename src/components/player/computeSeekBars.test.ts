import { computeSeekBars } from './computeSeekBars';

it('draws a pause with one loud peak lower than sustained sound', () => {
  const peaks = Uint8Array.of(200, 200, 200, 200, 0, 200, 0, 0);

  expect([...computeSeekBars(peaks, 2)]).toEqual([200, 125]);
});

it('repeats the peaks of a clip that has fewer peaks than bars', () => {
  expect([...computeSeekBars(Uint8Array.of(10, 90), 4)]).toEqual([10, 10, 90, 90]);
});

it('draws silence without peaks', () => {
  expect([...computeSeekBars(new Uint8Array(), 2)]).toEqual([0, 0]);
});
