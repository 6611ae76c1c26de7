import fc from 'fast-check';

import {
  countKeptMilliseconds,
  createSourceClip,
  isMillisecondKept,
  PROPERTY_OPTIONS,
  validEditArbitrary,
} from '../../test/fixtures/editArbitraries';

import { createDefaultRecipe } from './EditRecipe';
import { mapMarkers, mapTranscriptSegments } from './mapAnnotations';
import { createTimeMap } from './TimeMap';

describe('mapMarkers', () => {
  test('a marker follows its audio or is dropped with it, for any valid recipe', () => {
    fc.assert(
      fc.property(validEditArbitrary, fc.nat(), ({ recipe, clips }, randomMs) => {
        const offsetMs = randomMs % (clips[0].durationMs + 1);
        const isKept =
          isMillisecondKept(recipe, offsetMs) || isMillisecondKept(recipe, offsetMs - 1);
        const expectedMs = Math.round(countKeptMilliseconds(recipe, offsetMs) / recipe.speed);

        const markers = mapMarkers(createTimeMap(recipe, clips), 0, [{ offsetMs }]);

        expect(markers).toEqual(isKept ? [{ offsetMs: expectedMs }] : []);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a marker of the last joined clip keeps its distance to the end, for any valid recipe', () => {
    const joinArbitrary = validEditArbitrary.filter(({ clips }) => clips.length > 1);
    fc.assert(
      fc.property(joinArbitrary, fc.nat(1000), ({ recipe, clips }, distanceMs) => {
        const timeMap = createTimeMap(recipe, clips);
        const clipIndex = clips.length - 1;
        const offsetMs = clips[clipIndex].durationMs - distanceMs;
        const expectedMs = timeMap.outputDurationMs - distanceMs / recipe.speed;

        const [marker] = mapMarkers(timeMap, clipIndex, [{ offsetMs }]);

        expect(Math.abs(marker.offsetMs - expectedMs)).toBeLessThan(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('mapTranscriptSegments', () => {
  const timeMap = createTimeMap(
    {
      ...createDefaultRecipe(60_000),
      trimStartMs: 10_000,
      cuts: [{ startMs: 20_000, endMs: 26_000 }],
      speed: 2,
    },
    [createSourceClip('first'), createSourceClip('second')],
  );

  test('moves a segment by the removed time and the speed', () => {
    const segments = [{ startMs: 30_000, endMs: 34_000, text: 'budget' }];

    expect(mapTranscriptSegments(timeMap, 0, segments)).toEqual([
      { startMs: 7000, endMs: 9000, text: 'budget' },
    ]);
  });

  test('shortens a segment whose end was cut', () => {
    const segments = [{ startMs: 16_000, endMs: 22_000 }];

    expect(mapTranscriptSegments(timeMap, 0, segments)).toEqual([{ startMs: 3000, endMs: 5000 }]);
  });

  test('drops a segment that lost more than half of its audio', () => {
    expect(mapTranscriptSegments(timeMap, 0, [{ startMs: 19_000, endMs: 24_000 }])).toEqual([]);
  });

  test('positions a segment of a joined clip after the first clip', () => {
    const segments = [{ startMs: 0, endMs: 2000 }];

    expect(mapTranscriptSegments(timeMap, 1, segments)).toEqual([
      { startMs: 22_000, endMs: 23_000 },
    ]);
  });
});
