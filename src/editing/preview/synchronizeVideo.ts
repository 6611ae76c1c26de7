import type { TimeRange } from '../../media/RenderPlan';
import type { PlaybackController } from '../../playback/PlaybackController';
import type { PlaybackSource } from '../../playback/PlaybackState';
import { getRangeLengthMs } from '../timeRanges';

import type { PreviewState } from './PreviewPlayer';

/** A video file and its extent in source time. */
export type VideoSpan = TimeRange & { path: string };

/** A larger difference during playback is a cut or a seek, not the jitter of position events. */
const MAXIMUM_DRIFT_MS = 400;

/** Makes the muted `videoController` show the frame at the preview's playhead, if there is one. */
export function synchronizeVideo(
  videoController: PlaybackController,
  spans: readonly VideoSpan[],
  speed: number,
  preview: Pick<PreviewState, 'status' | 'positionMs'>,
): void {
  const span = spans.findLast(
    ({ startMs, endMs }) => startMs <= preview.positionMs && preview.positionMs <= endMs,
  );
  if (!span) return unloadVideo(videoController);

  const { path } = span;
  const source: PlaybackSource = {
    id: path,
    path,
    type: 'video',
    durationMs: getRangeLengthMs(span),
  };
  const previousState = videoController.store.getState();
  if (previousState.source?.id !== path || previousState.rate !== speed) {
    videoController.setOptions(source, { volume: 0, rate: speed });
  }

  const { status, positionMs } = videoController.store.getState();
  if (status === 'failed') return;
  const targetMs = preview.positionMs - span.startMs;
  const isDrifting = Math.abs(positionMs - targetMs) > MAXIMUM_DRIFT_MS * speed;
  if (preview.status !== 'playing') {
    videoController.pausePlayback();
    if (positionMs !== targetMs) videoController.seekSource(source, targetMs);
  } else if (status === 'paused' || isDrifting) {
    videoController.playSource(source, targetMs);
  }
}

export function unloadVideo(videoController: PlaybackController): void {
  const { source } = videoController.store.getState();
  if (source) videoController.unloadSource(source.id);
}
