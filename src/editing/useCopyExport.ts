import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '../RuntimeContext';

import type { EditRecipe } from './EditRecipe';
import { exportCopy } from './exportCopy';
import { getExportFailure, type ExportFailure } from './exportErrors';

export type ExportState =
  | { status: 'idle' }
  | { status: 'exporting'; progress: number }
  | { status: 'exported'; copyId: string };

/** Runs one export at a time, and cancels it on unmount. */
export function useCopyExport(
  clipId: string,
  onFailure: (failure: Exclude<ExportFailure, 'cancelled'>) => void,
) {
  const runtime = useRuntime();
  const [exportState, setExportState] = useState<ExportState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startExport(recipe: EditRecipe): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (progress: number) => setExportState({ status: 'exporting', progress });
    onProgress(0);
    try {
      const copy = await exportCopy(runtime, clipId, recipe, { signal, onProgress });
      setExportState({ status: 'exported', copyId: copy.id });
    } catch (error) {
      abortControllerRef.current = null;
      setExportState({ status: 'idle' });
      const failure = getExportFailure(error);
      if (failure !== 'cancelled') onFailure(failure);
    }
  }

  return { exportState, startExport, cancelExport: () => abortControllerRef.current?.abort() };
}
