import type { AudioPlan, RenderSource } from './RenderPlan';

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function countFrames(ranges: { frameCount: number }[]): number {
  return sumValues(ranges.map((range) => range.frameCount));
}

export function getSourceDurationMs(source: RenderSource): number {
  return source.kind === 'pcm'
    ? (countFrames(source.ranges) * 1000) / source.sampleRate
    : sumValues(source.ranges.map((range) => range.endMs - range.startMs));
}

/** Returns the output's duration, unrounded. */
export function getPlanDurationMs(plan: AudioPlan): number {
  return sumValues(plan.sources.map(getSourceDurationMs)) / plan.effects.speed;
}
