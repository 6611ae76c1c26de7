import {
  getEdgeLimits,
  TIME_STEP_MS,
  type HandlePair,
  type RangeEdge,
} from '../../components/timeline/HandlePair';
import { fitFades } from '../../editing/createRenderPlan';
import { getTrimRange, MAXIMUM_FADE_MS, type EditRecipe } from '../../editing/EditRecipe';
import type { EditTool } from '../../editing/editTools';
import { mapOutputToSourceMs, mapSourceToOutputMs, type TimeMap } from '../../editing/TimeMap';
import type { EditSession } from '../../editing/useEditSession';
import { i18next } from '../../i18n/i18n';
import type { TimeRange } from '../../media/RenderPlan';

type HandleModel = Pick<HandlePair, 'kind' | 'range' | 'limits'> & {
  getChanges: (edge: RangeEdge, timeMs: number) => Partial<EditRecipe>;
};

/** Returns the handles of `tool`, or null when it has none. */
export function createEditorHandles(
  session: EditSession,
  tool: EditTool,
  cutIndex: number,
): HandlePair | null {
  const model = createHandleModel(session, tool, cutIndex);
  if (!model) return null;
  const { kind, range, limits, getChanges } = model;
  return {
    kind,
    range,
    limits,
    labels: {
      startMs: i18next.t(`editor:${kind}.startMs`),
      endMs: i18next.t(`editor:${kind}.endMs`),
    },
    onDrag: (edge, timeMs) => session.previewChanges(getChanges(edge, timeMs)),
    onCommit: (edge, timeMs) => session.commitChanges(getChanges(edge, timeMs)),
  };
}

/** Returns the source times where the copy is `startOffsetMs` old and has `endOffsetMs` left. */
export function getInsetRange(
  timeMap: TimeMap,
  startOffsetMs: number,
  endOffsetMs: number,
): TimeRange {
  return {
    startMs: mapOutputToSourceMs(timeMap, startOffsetMs),
    endMs: mapOutputToSourceMs(timeMap, timeMap.outputDurationMs - endOffsetMs),
  };
}

export function getFullVolumeRange(recipe: EditRecipe, timeMap: TimeMap): TimeRange {
  const { fadeInMs, fadeOutMs } = fitFades(recipe, timeMap.outputDurationMs);
  return getInsetRange(timeMap, fadeInMs, fadeOutMs);
}

function createHandleModel(session: EditSession, tool: EditTool, cutIndex: number) {
  const { recipe, timeMap } = session;
  if (tool === 'trim') return createTrimModel(recipe, timeMap);
  if (tool === 'cut' && cutIndex >= 0) return createCutModel(recipe, cutIndex);
  if (tool === 'fade') return createFadeModel(recipe, timeMap);
  return null;
}

function createTrimModel(recipe: EditRecipe, timeMap: TimeMap): HandleModel {
  const range = getTrimRange(recipe);
  return {
    kind: 'trim',
    range,
    limits: getEdgeLimits(range, timeMap.clipRanges[0], TIME_STEP_MS),
    getChanges: (edge, timeMs) =>
      edge === 'startMs' ? { trimStartMs: timeMs } : { trimEndMs: timeMs },
  };
}

function createCutModel(recipe: EditRecipe, cutIndex: number): HandleModel {
  const range = recipe.cuts[cutIndex];
  // A later trim can leave the cut outside. Its edges must stay movable from there.
  const bounds = {
    startMs: Math.min(recipe.trimStartMs, range.startMs),
    endMs: Math.max(recipe.trimEndMs, range.endMs),
  };
  return {
    kind: 'cut',
    range,
    limits: getEdgeLimits(range, bounds, TIME_STEP_MS),
    getChanges: (edge, timeMs) => ({
      cuts: recipe.cuts.map((cut, index) =>
        index === cutIndex ? { ...cut, [edge]: timeMs } : cut,
      ),
    }),
  };
}

function createFadeModel(recipe: EditRecipe, timeMap: TimeMap): HandleModel {
  const range = getFullVolumeRange(recipe, timeMap);
  const audibleRange = getInsetRange(timeMap, 0, 0);
  const longestFadesRange = getInsetRange(timeMap, MAXIMUM_FADE_MS, MAXIMUM_FADE_MS);
  const roundFade = (fadeMs: number) => Math.round(fadeMs / TIME_STEP_MS) * TIME_STEP_MS;
  return {
    kind: 'fade',
    range,
    limits: {
      startMs: { ...audibleRange, endMs: Math.min(longestFadesRange.startMs, range.endMs) },
      endMs: { ...audibleRange, startMs: Math.max(longestFadesRange.endMs, range.startMs) },
    },
    getChanges: (edge, timeMs) => {
      const outputMs = mapSourceToOutputMs(timeMap, timeMs);
      return edge === 'startMs'
        ? { fadeInMs: roundFade(outputMs) }
        : { fadeOutMs: roundFade(timeMap.outputDurationMs - outputMs) };
    },
  };
}
