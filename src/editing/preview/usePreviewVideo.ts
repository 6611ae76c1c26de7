import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { PlaybackController } from '../../playback/PlaybackController';
import type { MediaPlayer } from '../../playback/PlaybackServices';
import { useRuntime } from '../../RuntimeContext';

import type { PreviewPlayer } from './PreviewPlayer';
import { synchronizeVideo, unloadVideo, type VideoSpan } from './synchronizeVideo';

/** Returns a muted player that follows `preview`, or null where `spans` has no picture. */
export function usePreviewVideo(
  preview: PreviewPlayer,
  spans: readonly VideoSpan[],
  speed: number,
): MediaPlayer | null {
  const { services } = useRuntime();
  // The runtime's controller is playing the rendered audio, so the picture needs its own.
  const [videoController] = useState(() => new PlaybackController(services.createPlayer));

  useEffect(() => {
    const updateVideo = () =>
      synchronizeVideo(videoController, spans, speed, preview.store.getState());
    updateVideo();
    return preview.store.subscribe(updateVideo);
  }, [videoController, preview, spans, speed]);
  useEffect(() => () => unloadVideo(videoController), [videoController]);

  return useStore(videoController.store, (state) => state.player);
}
