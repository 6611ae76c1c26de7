import { i18next } from '../i18n/i18n';

import {
  MAXIMUM_FADE_MS,
  MAXIMUM_OUTPUT_MS,
  MAXIMUM_SPEED,
  MAXIMUM_VOLUME,
  MINIMUM_OUTPUT_MS,
  MINIMUM_SPEED,
  type EditRecipe,
  type SourceClip,
  type SourceClips,
} from './EditRecipe';
import type { EditTool } from './editTools';
import { createTimeMap } from './TimeMap';
import { getTotalLengthMs } from './timeRanges';

export type RecipeIssueCause =
  | 'trimOutsideClip'
  | 'trimReversed'
  | 'cutReversed'
  | 'cutOutsideTrim'
  | 'fadeOutOfRange'
  | 'volumeOutOfRange'
  | 'speedOutOfRange'
  | 'joinedClipMissing'
  | 'extractionWithoutVideo'
  | 'outputTooShort'
  | 'outputTooLong';

export type RecipeIssue = {
  cause: RecipeIssueCause;
  /** The tool whose control is at fault. */
  tool: EditTool;
  /** The element of `cuts` or `joinClipIds` that is at fault. */
  index?: number;
};

/** `clips` can lack joined clips, which is reported. Returns no issue for a valid recipe. */
export function validateRecipe(recipe: EditRecipe, clips: SourceClips): RecipeIssue[] {
  const issues = [
    ...validateTrim(recipe, clips[0]),
    ...validateCuts(recipe),
    ...validateEffects(recipe, clips[0]),
    ...validateJoin(recipe, clips),
  ];
  return issues.length > 0 ? issues : validateOutputDuration(recipe, clips);
}

export function getIssueMessage({ cause, index = 0 }: RecipeIssue): string {
  return i18next.t(`editor:issues.${cause}`, { number: index + 1 });
}

/** Returns false for NaN. */
function isWithin(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

function validateTrim({ trimStartMs, trimEndMs }: EditRecipe, clip: SourceClip): RecipeIssue[] {
  if (![trimStartMs, trimEndMs].every((timeMs) => isWithin(timeMs, 0, clip.durationMs))) {
    return [{ cause: 'trimOutsideClip', tool: 'trim' }];
  }
  return trimStartMs < trimEndMs ? [] : [{ cause: 'trimReversed', tool: 'trim' }];
}

function validateCuts({ cuts, trimStartMs, trimEndMs }: EditRecipe): RecipeIssue[] {
  return cuts.flatMap(({ startMs, endMs }, index): RecipeIssue[] => {
    if (![startMs, endMs].every((timeMs) => isWithin(timeMs, trimStartMs, trimEndMs))) {
      return [{ cause: 'cutOutsideTrim', tool: 'cut', index }];
    }
    return startMs < endMs ? [] : [{ cause: 'cutReversed', tool: 'cut', index }];
  });
}

function validateEffects(recipe: EditRecipe, clip: SourceClip): RecipeIssue[] {
  const issues: RecipeIssue[] = [];
  if (
    ![recipe.fadeInMs, recipe.fadeOutMs].every((fadeMs) => isWithin(fadeMs, 0, MAXIMUM_FADE_MS))
  ) {
    issues.push({ cause: 'fadeOutOfRange', tool: 'fade' });
  }
  if (!isWithin(recipe.volume, 0, MAXIMUM_VOLUME)) {
    issues.push({ cause: 'volumeOutOfRange', tool: 'volume' });
  }
  if (!isWithin(recipe.speed, MINIMUM_SPEED, MAXIMUM_SPEED)) {
    issues.push({ cause: 'speedOutOfRange', tool: 'speed' });
  }
  if (recipe.extractAudio && clip.type !== 'video') {
    issues.push({ cause: 'extractionWithoutVideo', tool: 'extractAudio' });
  }
  return issues;
}

function validateJoin({ joinClipIds }: EditRecipe, clips: SourceClips): RecipeIssue[] {
  return joinClipIds.flatMap((clipId, index): RecipeIssue[] =>
    clips.some((clip) => clip.id === clipId)
      ? []
      : [{ cause: 'joinedClipMissing', tool: 'join', index }],
  );
}

function validateOutputDuration(recipe: EditRecipe, clips: SourceClips): RecipeIssue[] {
  const { outputDurationMs, keptRanges } = createTimeMap(recipe, clips);
  if (outputDurationMs > MAXIMUM_OUTPUT_MS) {
    return [{ cause: 'outputTooLong', tool: clips.length > 1 ? 'join' : 'speed' }];
  }
  if (outputDurationMs >= MINIMUM_OUTPUT_MS) return [];
  if (getTotalLengthMs(keptRanges) >= MINIMUM_OUTPUT_MS) {
    return [{ cause: 'outputTooShort', tool: 'speed' }];
  }
  const isTrimTooShort = recipe.trimEndMs - recipe.trimStartMs < MINIMUM_OUTPUT_MS;
  return [{ cause: 'outputTooShort', tool: isTrimTooShort ? 'trim' : 'cut' }];
}
