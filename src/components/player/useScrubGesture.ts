import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { selectSourceState, type PlaybackSource } from '../../playback/PlaybackState';
import type { Playback } from '../../playback/startPlayback';
import { useRuntime } from '../../RuntimeContext';
import { playHaptic } from '../playHaptic';

/** Below the distance at which a sheet, a list or a swipeable row starts its own gesture. */
const ACTIVATION_DISTANCE = 4;

/** A tap seeks. A drag seeks continuously, and pauses playback while it lasts. */
export function useScrubGesture(source: PlaybackSource, width: number, isInsideList: boolean) {
  const { playback } = useRuntime();
  const { id, path, type, durationMs, clipTitle } = source;
  return useMemo(
    () =>
      createScrubGesture(playback, { id, path, type, durationMs, clipTitle }, width, isInsideList),
    [playback, id, path, type, durationMs, clipTitle, width, isInsideList],
  );
}

function createScrubGesture(
  playback: Playback,
  source: PlaybackSource,
  width: number,
  isInsideList: boolean,
) {
  // The worklets Babel plugin copies captured variables into each callback, so they share an object.
  const drag = { wasPlaying: false };

  function seekToTouch({ x }: { x: number }): void {
    if (width > 0) playback.seekSource(source, (x / width) * source.durationMs);
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(seekToTouch);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('waveform-pan')
    .onStart((event) => {
      playHaptic('selection');
      drag.wasPlaying =
        selectSourceState(playback.store.getState(), source.id).status === 'playing';
      playback.pausePlayback();
      seekToTouch(event);
    })
    .onUpdate(seekToTouch)
    .onEnd(() => {
      const { positionMs } = playback.store.getState();
      if (drag.wasPlaying && positionMs < source.durationMs) playback.playSource(source);
    });

  // In a sheet the pan takes vertical drags too, which would otherwise dismiss the sheet.
  if (isInsideList) pan.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]);
  else pan.minDistance(ACTIVATION_DISTANCE);
  return Gesture.Race(pan, tap);
}
