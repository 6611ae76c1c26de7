import { getOverviewTicks } from './getOverviewTicks';

test('puts a tick at each whole minute of a four-minute buffer', () => {
  const ticks = getOverviewTicks(252_000, 358);

  expect(ticks.map(({ ageMs }) => ageMs)).toEqual([60_000, 120_000, 180_000]);
});

test('returns no ticks for an empty buffer', () => {
  expect(getOverviewTicks(0, 358)).toEqual([]);
});
