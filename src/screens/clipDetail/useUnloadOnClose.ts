import { useEffect } from 'react';

import { selectSourceState } from '../../playback/PlaybackState';
import { useRuntime } from '../../RuntimeContext';

/** Stops the clip when its sheet closes, unless a Library row was playing it when the sheet opened. */
export function useUnloadOnClose(clipId: string): void {
  const { playback } = useRuntime();
  useEffect(() => {
    if (selectSourceState(playback.store.getState(), clipId).status === 'playing') return;
    return () => playback.unloadSource(clipId);
  }, [playback, clipId]);
}
