import fc from 'fast-check';

import {
  countKeptMilliseconds,
  createSourceClip,
  PROPERTY_OPTIONS,
  validEditArbitrary,
} from '../../test/fixtures/editArbitraries';

import { createDefaultRecipe } from './EditRecipe';
import { createTimeMap, mapOutputToSourceMs, mapSourceToOutputMs } from './TimeMap';

const timeMapWithCut = createTimeMap(
  { ...createDefaultRecipe(60_000), cuts: [{ startMs: 20_000, endMs: 25_000 }] },
  [createSourceClip('first')],
);

test('the duration is the kept and joined length divided by the speed, for any valid recipe', () => {
  fc.assert(
    fc.property(validEditArbitrary, ({ recipe, clips }) => {
      const [firstClip, ...joinedClips] = clips;
      const keptMs = countKeptMilliseconds(recipe, firstClip.durationMs);
      const joinedMs = joinedClips.reduce((totalMs, clip) => totalMs + clip.durationMs, 0);

      const { outputDurationMs } = createTimeMap(recipe, clips);

      expect(outputDurationMs).toBeCloseTo((keptMs + joinedMs) / recipe.speed);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an output time survives a round trip through source time, for any valid recipe', () => {
  fc.assert(
    fc.property(validEditArbitrary, fc.nat(1000), ({ recipe, clips }, permille) => {
      const timeMap = createTimeMap(recipe, clips);
      const outputMs = (timeMap.outputDurationMs * permille) / 1000;

      const sourceMs = mapOutputToSourceMs(timeMap, outputMs);

      expect(mapSourceToOutputMs(timeMap, sourceMs)).toBeCloseTo(outputMs);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a source time inside a cut maps to the splice', () => {
  expect(mapSourceToOutputMs(timeMapWithCut, 23_000)).toBe(20_000);
});

test('an output time on a splice maps to the end of the cut', () => {
  expect(mapOutputToSourceMs(timeMapWithCut, 20_000)).toBe(25_000);
});
