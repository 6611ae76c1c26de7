import fc from 'fast-check';

import {
  createSourceClip,
  PROPERTY_OPTIONS,
  validEditArbitrary,
} from '../../test/fixtures/editArbitraries';
import type { ClipType } from '../clips/Clip';
import type { AudioPlan } from '../media/RenderPlan';

import { createAudioPlan, createRenderPlan } from './createRenderPlan';
import { createDefaultRecipe } from './EditRecipe';
import { createTimeMap } from './TimeMap';
import { getTotalLengthMs } from './timeRanges';

const BIT_RATE = 96_000;
const defaultRecipe = createDefaultRecipe(60_000);
const firstClip = createSourceClip('first');

function getPlanDurationMs({ sources, effects }: AudioPlan): number {
  const ranges = sources.flatMap((source) => (source.kind === 'file' ? source.ranges : []));
  return getTotalLengthMs(ranges) / effects.speed;
}

test('the plan has the duration that the editor shows, for any valid recipe', () => {
  fc.assert(
    fc.property(validEditArbitrary, ({ recipe, clips }) => {
      const plan = createRenderPlan(recipe, clips, BIT_RATE);

      expect(getPlanDurationMs(plan)).toBeCloseTo(createTimeMap(recipe, clips).outputDurationMs);
    }),
    PROPERTY_OPTIONS,
  );
});

test('overlapping cuts merge, and joined clips follow whole', () => {
  const cuts = [
    { startMs: 22_000, endMs: 30_000 },
    { startMs: 20_000, endMs: 25_000 },
  ];
  const recipe = { ...defaultRecipe, trimStartMs: 10_000, trimEndMs: 40_000, cuts };

  const plan = createRenderPlan(recipe, [firstClip, createSourceClip('second')], BIT_RATE);

  expect(plan.sources).toEqual([
    {
      kind: 'file',
      path: 'clips/first.m4a',
      ranges: [
        { startMs: 10_000, endMs: 20_000 },
        { startMs: 30_000, endMs: 40_000 },
      ],
    },
    { kind: 'file', path: 'clips/second.m4a', ranges: [{ startMs: 0, endMs: 60_000 }] },
  ]);
});

test('fades that exceed the copy are scaled down together', () => {
  const recipe = { ...defaultRecipe, trimEndMs: 3000, fadeInMs: 4000, fadeOutMs: 2000 };

  const plan = createRenderPlan(recipe, [firstClip], BIT_RATE);

  expect(plan.effects).toMatchObject({ fadeInMs: 2000, fadeOutMs: 1000 });
});

test.each<[ClipType, ClipType, boolean, string]>([
  ['video', 'video', false, 'composedVideo'],
  ['video', 'video', true, 'audio'],
  ['video', 'audio', false, 'audio'],
  ['audio', 'video', false, 'audio'],
])('%s joined with %s, extractAudio=%s, renders %s', (type, joinedType, extractAudio, kind) => {
  const clips = [{ ...firstClip, type }, createSourceClip('second', { type: joinedType })] as const;

  const plan = createRenderPlan({ ...defaultRecipe, extractAudio }, clips, BIT_RATE);

  expect(plan.output).toEqual({ kind });
});

test('the plan of an inner range reads only that range and has no fades', () => {
  const recipe = { ...defaultRecipe, speed: 2, fadeInMs: 1000, fadeOutMs: 1000 };

  const plan = createAudioPlan(recipe, [firstClip], { startMs: 10_000, endMs: 20_000 });

  expect(plan).toMatchObject({
    sources: [{ ranges: [{ startMs: 20_000, endMs: 40_000 }] }],
    effects: { fadeInMs: 0, fadeOutMs: 0 },
  });
});
