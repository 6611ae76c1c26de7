import type { ClipType } from '../clips/Clip';
import type { AudioPlan, FileSource, RenderPlan, TimeRange } from '../media/RenderPlan';

import type { EditRecipe, SourceClips } from './EditRecipe';
import { createTimeMap, mapOutputToSourceMs, type TimeMap } from './TimeMap';
import { intersectRanges, shiftRange } from './timeRanges';

export type Fades = Pick<EditRecipe, 'fadeInMs' | 'fadeOutMs'>;

/** A join of audio and video clips is converted to audio. */
export function getOutputType(recipe: EditRecipe, clips: SourceClips): ClipType {
  return !recipe.extractAudio && clips.every((clip) => clip.type === 'video') ? 'video' : 'audio';
}

/** Scales both fades by one factor when their sum exceeds `outputDurationMs`. */
export function fitFades({ fadeInMs, fadeOutMs }: Fades, outputDurationMs: number): Fades {
  if (fadeInMs + fadeOutMs <= outputDurationMs) return { fadeInMs, fadeOutMs };
  const scale = outputDurationMs / (fadeInMs + fadeOutMs);
  return { fadeInMs: Math.floor(fadeInMs * scale), fadeOutMs: Math.floor(fadeOutMs * scale) };
}

/** `recipe` must be valid. */
export function createRenderPlan(
  recipe: EditRecipe,
  clips: SourceClips,
  audioBitRate: number,
): RenderPlan {
  const { outputDurationMs } = createTimeMap(recipe, clips);
  return {
    ...createAudioPlan(recipe, clips, { startMs: 0, endMs: outputDurationMs }),
    output: { kind: getOutputType(recipe, clips) === 'video' ? 'composedVideo' : 'audio' },
    audioBitRate,
  };
}

/** Returns the plan for `outputRange` of the copy. `outputRange` must not start or end in a fade. */
export function createAudioPlan(
  recipe: EditRecipe,
  clips: SourceClips,
  outputRange: TimeRange,
): AudioPlan {
  const timeMap = createTimeMap(recipe, clips);
  const { fadeInMs, fadeOutMs } = fitFades(recipe, timeMap.outputDurationMs);
  return {
    sources: createFileSources(timeMap, clips, outputRange),
    effects: {
      speed: recipe.speed,
      cleanup: recipe.cleanup,
      volume: recipe.volume,
      fadeInMs: outputRange.startMs === 0 ? fadeInMs : 0,
      fadeOutMs: outputRange.endMs === timeMap.outputDurationMs ? fadeOutMs : 0,
    },
  };
}

function createFileSources(
  timeMap: TimeMap,
  clips: SourceClips,
  outputRange: TimeRange,
): FileSource[] {
  const includedRanges = intersectRanges(timeMap.keptRanges, {
    startMs: Math.round(mapOutputToSourceMs(timeMap, outputRange.startMs)),
    endMs: Math.round(mapOutputToSourceMs(timeMap, outputRange.endMs)),
  });
  return timeMap.clipRanges
    .map((clipRange, index): FileSource => ({
      kind: 'file',
      path: clips[index].filePath,
      ranges: intersectRanges(includedRanges, clipRange).map((range) =>
        shiftRange(range, -clipRange.startMs),
      ),
    }))
    .filter((source) => source.ranges.length > 0);
}
