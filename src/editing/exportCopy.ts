import { getTierLimits } from '../billing/getTierLimits';
import type { EntitlementRepository } from '../billing/loadEntitlement';
import type { Clip } from '../clips/Clip';
import type { RelatedWrite } from '../clips/ClipRepository';
import { hasClip } from '../clips/clipRows';
import type { ClipLibrary } from '../clips/startClipLibrary';
import { i18next } from '../i18n/i18n';
import { MediaError, type MediaEngine, type OperationOptions } from '../media/MediaEngine';
import type { RenderPlan } from '../media/RenderPlan';
import type { SettingsRepository } from '../settings/loadSettings';
import { AUDIO_BIT_RATES } from '../settings/Settings';
import { getTemporaryPath } from '../storage/paths';
import type { AppLifecycle } from '../utils/AppLifecycle';
import { trackBackground, waitForForeground } from '../utils/foreground';

import { createRenderPlan, getOutputType } from './createRenderPlan';
import type { EditRecipe, SourceClips } from './EditRecipe';
import { EditorLockedError, getExportFailure, InvalidRecipeError } from './exportErrors';
import { mapMarkers, mapTranscriptSegments } from './mapAnnotations';
import { readAvailableClips } from './readAvailableClips';
import { createTimeMap, type TimeMap } from './TimeMap';
import { validateRecipe } from './validateRecipe';

type Dependencies = {
  services: { mediaEngine: MediaEngine; appLifecycle: AppLifecycle; createId: () => string };
  clips: ClipLibrary;
  settings: SettingsRepository;
  entitlement: EntitlementRepository;
};

/** The share of the reported progress that rendering takes. Reading the peaks takes the rest. */
const RENDER_PROGRESS_SHARE = 0.9;

/**
 * Renders `recipe` into a new clip. The source files are only read. A rejection leaves no file and
 * no row; `getExportFailure` classifies it.
 */
export async function exportCopy(
  { services, clips, settings, entitlement }: Dependencies,
  clipId: string,
  recipe: EditRecipe,
  { signal, onProgress }: OperationOptions = {},
): Promise<Clip> {
  if (getTierLimits(entitlement.store.getState()).lockedFeatures.includes('editor')) {
    throw new EditorLockedError();
  }
  const sourceClips = await readSourceClips(clips, clipId, recipe);
  const timeMap = createTimeMap(recipe, sourceClips);
  const type = getOutputType(recipe, sourceClips);
  const plan = createRenderPlan(
    recipe,
    sourceClips,
    AUDIO_BIT_RATES[settings.store.getState().quality],
  );

  const [original] = sourceClips;
  const annotations = await readMappedAnnotations(clips, sourceClips, timeMap);
  const id = services.createId();
  const renderPath = getTemporaryPath(`${id}.${type === 'video' ? 'mp4' : 'm4a'}`);
  const { durationMs } = await renderInForeground(services, plan, renderPath, {
    signal,
    onProgress: (fraction) => onProgress?.(fraction * RENDER_PROGRESS_SHARE),
  });
  return clips.addClipFromFile(
    renderPath,
    {
      ...annotations,
      id,
      type,
      durationMs,
      title: i18next.t('editor:copyTitle', { title: original.title }),
      origin: 'edited',
      sourceClipId: original.id,
      notes: original.notes,
      tagIds: original.tagIds,
    },
    {
      signal,
      onProgress: (fraction) =>
        onProgress?.(RENDER_PROGRESS_SHARE + fraction * (1 - RENDER_PROGRESS_SHARE)),
      relatedWrite: createJoinedClipCheck(recipe),
    },
  );
}

/** iOS stops re-encoding video in the background, so such a render is repeated on return. */
async function renderInForeground(
  services: Dependencies['services'],
  plan: RenderPlan,
  outputPath: string,
  options: OperationOptions,
): Promise<{ durationMs: number }> {
  const endTracking = trackBackground(services.appLifecycle);
  try {
    return await services.mediaEngine.renderClip(plan, outputPath, options);
  } catch (error) {
    const isVideoFailure =
      plan.output.kind === 'composedVideo' && getExportFailure(error) === 'failed';
    if (!isVideoFailure || !endTracking()) throw error;
    await waitForForeground(services.appLifecycle);
    return renderInForeground(services, plan, outputPath, options);
  } finally {
    endTracking();
  }
}

async function readSourceClips(
  clips: ClipLibrary,
  clipId: string,
  recipe: EditRecipe,
): Promise<SourceClips<Clip>> {
  const [original] = await readAvailableClips(clips, [clipId]);
  if (!original) throw new MediaError('missingFile', `No clip or file to edit: clipId=${clipId}`);
  const sourceClips = [original, ...(await readAvailableClips(clips, recipe.joinClipIds))] as const;
  const issues = validateRecipe(recipe, sourceClips);
  if (issues.length > 0) throw new InvalidRecipeError(issues);
  return sourceClips;
}

async function readMappedAnnotations(
  clips: ClipLibrary,
  sourceClips: SourceClips<Clip>,
  timeMap: TimeMap,
) {
  const markerLists = await Promise.all(sourceClips.map(({ id }) => clips.listMarkers(id)));
  const segmentLists = await Promise.all(
    sourceClips.map(({ id }) => clips.listTranscriptSegments(id)),
  );
  const isFullyTranscribed = sourceClips.every((clip) => clip.transcriptStatus === 'done');
  return {
    markers: markerLists.flatMap((markers, index) => mapMarkers(timeMap, index, markers)),
    transcriptSegments: segmentLists.flatMap((segments, index) =>
      mapTranscriptSegments(timeMap, index, segments),
    ),
    // A partial transcript stays searchable, and `none` lets the user transcribe the whole copy.
    transcriptStatus: isFullyTranscribed ? ('done' as const) : ('none' as const),
  };
}

/** Rolls the insertion back when a joined clip was deleted after the engine had read it. */
function createJoinedClipCheck({ joinClipIds }: EditRecipe): RelatedWrite {
  return {
    changedTables: [],
    writeRows: async (transaction) => {
      for (const [index, clipId] of joinClipIds.entries()) {
        if (await hasClip(transaction, clipId)) continue;
        throw new InvalidRecipeError([{ cause: 'joinedClipMissing', tool: 'join', index }]);
      }
    },
  };
}
