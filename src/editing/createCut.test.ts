import fc from 'fast-check';

import { PROPERTY_OPTIONS, validEditArbitrary } from '../../test/fixtures/editArbitraries';

import { createCut } from './createCut';
import { createDefaultRecipe } from './EditRecipe';

const defaultRecipe = createDefaultRecipe(60_000);

test('a cut starts at the playhead', () => {
  expect(createCut(defaultRecipe, 12_340)).toEqual({ startMs: 12_300, endMs: 18_300 });
});

test('with the playhead in a removed part, a cut starts in the middle of the longest kept part', () => {
  const recipe = { ...defaultRecipe, cuts: [{ startMs: 10_000, endMs: 20_000 }] };

  expect(createCut(recipe, 15_000).startMs).toBe(40_000);
});

test('a new cut is non-empty and inside the trim, for any valid recipe and playhead', () => {
  fc.assert(
    fc.property(validEditArbitrary, fc.nat(12_000), ({ recipe }, playheadMs) => {
      const { startMs, endMs } = createCut(recipe, playheadMs);

      expect(startMs).toBeGreaterThanOrEqual(recipe.trimStartMs);
      expect(endMs).toBeGreaterThan(startMs);
      expect(endMs).toBeLessThanOrEqual(recipe.trimEndMs);
    }),
    PROPERTY_OPTIONS,
  );
});
