import type { Clip } from '../clips/Clip';
import type { TimeRange } from '../media/RenderPlan';

/** Trim and cut times are in the first clip. Fade lengths are in the copy, after the speed change. */
export type EditRecipe = {
  trimStartMs: number;
  trimEndMs: number;
  cuts: TimeRange[];
  fadeInMs: number;
  fadeOutMs: number;
  /** A linear gain. */
  volume: number;
  speed: number;
  cleanup: boolean;
  joinClipIds: string[];
  extractAudio: boolean;
};

export type SourceClip = Pick<Clip, 'id' | 'type' | 'filePath' | 'durationMs'>;

/** The edited clip, followed by the clips of `joinClipIds`. */
export type SourceClips<Source = SourceClip> = readonly [Source, ...Source[]];

export const MINIMUM_OUTPUT_MS = 1000;
export const MAXIMUM_OUTPUT_MS = 6 * 3_600_000;
export const MAXIMUM_FADE_MS = 5000;
export const MAXIMUM_VOLUME = 2;
export const MINIMUM_SPEED = 0.5;
export const MAXIMUM_SPEED = 2;

/** Returns the recipe that changes nothing. */
export function createDefaultRecipe(durationMs: number): EditRecipe {
  return {
    trimStartMs: 0,
    trimEndMs: durationMs,
    cuts: [],
    fadeInMs: 0,
    fadeOutMs: 0,
    volume: 1,
    speed: 1,
    cleanup: false,
    joinClipIds: [],
    extractAudio: false,
  };
}

export function getTrimRange(recipe: EditRecipe): TimeRange {
  return { startMs: recipe.trimStartMs, endMs: recipe.trimEndMs };
}

export function areRecipesEqual(left: EditRecipe, right: EditRecipe): boolean {
  // A key list makes the serialization independent of the order of the properties.
  const serializeRecipe = (recipe: EditRecipe) =>
    JSON.stringify(recipe, [...Object.keys(left), 'startMs', 'endMs']);
  return serializeRecipe(left) === serializeRecipe(right);
}
