import {
  NO_EFFECTS,
  type AudioEffects,
  type FileSource,
  type RenderOutput,
  type RenderPlan,
  type RenderSource,
} from '../../src/media/RenderPlan';

export function createFileSource(path: string, ...rangesMs: [number, number][]): FileSource {
  return { kind: 'file', path, ranges: rangesMs.map(([startMs, endMs]) => ({ startMs, endMs })) };
}

export function createRenderPlan(
  sources: RenderSource[],
  effects: Partial<AudioEffects> = {},
  output: RenderOutput = { kind: 'audio' },
): RenderPlan {
  return { sources, effects: { ...NO_EFFECTS, ...effects }, output, audioBitRate: 96_000 };
}
