import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useReducer } from 'react';

import type { Clip } from '../clips/Clip';
import { useRuntime } from '../RuntimeContext';

import { createAudioPlan } from './createRenderPlan';
import { createEditHistory, reduceEditHistory } from './EditHistory';
import { createDefaultRecipe, type EditRecipe, type SourceClips } from './EditRecipe';
import type { PreviewContent } from './preview/PreviewPlayer';
import { readAvailableClips } from './readAvailableClips';
import { readSourceWaveform, type SourceWaveform } from './readSourceWaveform';
import { createTimeMap } from './TimeMap';
import { validateRecipe } from './validateRecipe';

export type EditSession = ReturnType<typeof useEditSession>;

const EMPTY_WAVEFORM: SourceWaveform = { peaks: new Uint8Array(), markersMs: [] };

/** Holds the recipe for `clip` with its history, and derives what the Editor shows from it. */
export function useEditSession(clip: Clip) {
  const [history, dispatch] = useReducer(reduceEditHistory, clip.durationMs, (durationMs) =>
    createEditHistory(createDefaultRecipe(durationMs)),
  );
  const { recipe, committedRecipe } = history;
  const { sourceClips, isLoadingClips } = useSourceClips(clip, recipe.joinClipIds);
  const waveform = useSourceWaveform(sourceClips);

  // It follows the committed recipe, so that a drag starts one rendering and not one per frame.
  const previewContent = useMemo((): PreviewContent | null => {
    if (validateRecipe(committedRecipe, sourceClips).length > 0) return null;
    return {
      timeMap: createTimeMap(committedRecipe, sourceClips),
      createPlan: (outputRange) => createAudioPlan(committedRecipe, sourceClips, outputRange),
    };
  }, [committedRecipe, sourceClips]);

  return {
    recipe,
    sourceClips,
    isLoadingClips,
    waveform,
    previewContent,
    timeMap: createTimeMap(recipe, sourceClips),
    issues: isLoadingClips ? [] : validateRecipe(recipe, sourceClips),
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
    previewChanges: (changes: Partial<EditRecipe>) => dispatch({ type: 'preview', changes }),
    commitChanges: (changes: Partial<EditRecipe>) => dispatch({ type: 'commit', changes }),
    undoChange: () => dispatch({ type: 'undo' }),
    redoChange: () => dispatch({ type: 'redo' }),
  };
}

function useSourceClips(clip: Clip, joinClipIds: string[]) {
  const { clips } = useRuntime();
  const { data: joinedClips, isPlaceholderData } = useQuery({
    queryKey: ['joinedClips', joinClipIds],
    queryFn: () => readAvailableClips(clips, joinClipIds),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { tables: ['clips'] },
  });
  const sourceClips = useMemo(
    (): SourceClips<Clip> => [clip, ...(joinedClips ?? [])],
    [clip, joinedClips],
  );
  return { sourceClips, isLoadingClips: isPlaceholderData };
}

function useSourceWaveform(sourceClips: SourceClips): SourceWaveform {
  const { clips } = useRuntime();
  const { data = EMPTY_WAVEFORM } = useQuery({
    queryKey: ['sourceWaveform', sourceClips.map((clip) => clip.id)],
    queryFn: () => readSourceWaveform(clips, sourceClips),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { tables: ['markers'] },
  });
  return data;
}
