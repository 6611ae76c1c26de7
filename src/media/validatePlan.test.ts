import { createFileSource, createRenderPlan } from '../../test/helpers/createRenderPlan';

import type { RenderPlan, RenderSource } from './RenderPlan';
import { validatePcmExport, validateRenderPlan } from './validatePlan';

const FILE_SOURCE = createFileSource('clip.m4a', [0, 1000]);
const PCM_SOURCE: RenderSource = {
  kind: 'pcm',
  sampleRate: 48_000,
  channelCount: 1,
  ranges: [{ path: '0.pcm', startFrame: 0, frameCount: 10 }],
};
const REMUX_OUTPUT: RenderPlan['output'] = { kind: 'remuxedVideo', segments: [] };

function createErrorMatcher(text: string) {
  return expect.objectContaining({
    code: 'invalidParameter',
    message: expect.stringContaining(text),
  });
}

it.each<[string, RenderPlan]>([
  ['effects.speed=2.5', createRenderPlan([FILE_SOURCE], { speed: 2.5 })],
  ['effects.speed=NaN', createRenderPlan([FILE_SOURCE], { speed: NaN })],
  ['effects.volume=-1', createRenderPlan([FILE_SOURCE], { volume: -1 })],
  ['effects.fadeInMs=Infinity', createRenderPlan([FILE_SOURCE], { fadeInMs: Infinity })],
  ['audioBitRate=96', { ...createRenderPlan([FILE_SOURCE]), audioBitRate: 96 }],
  ['sources:', createRenderPlan([])],
  ['sources.0.ranges:', createRenderPlan([createFileSource('clip.m4a')])],
  ['sources.0.ranges.0.startMs=-1', createRenderPlan([createFileSource('clip.m4a', [-1, 5])])],
  ['sources.0.ranges.0.endMs', createRenderPlan([createFileSource('clip.m4a', [5, 5])])],
  ['sources.0.channelCount=0', createRenderPlan([{ ...PCM_SOURCE, channelCount: 0 }])],
  ['sources.0.kind', createRenderPlan([PCM_SOURCE], {}, { kind: 'composedVideo' })],
  ['sources.0', createRenderPlan([FILE_SOURCE], {}, REMUX_OUTPUT)],
  ['effects.speed=2', createRenderPlan([PCM_SOURCE], { speed: 2 }, REMUX_OUTPUT)],
])('names %s in its error', (text, plan) => {
  expect(() => validateRenderPlan(plan)).toThrow(createErrorMatcher(text));
});

it.each([0.5, 2])('accepts the boundary speed %d', (speed) => {
  expect(() => validateRenderPlan(createRenderPlan([FILE_SOURCE], { speed }))).not.toThrow();
});

it('names an invalid export format', () => {
  expect(() => validatePcmExport(createRenderPlan([FILE_SOURCE]), { channelCount: 6 })).toThrow(
    createErrorMatcher('channelCount=6'),
  );
});
