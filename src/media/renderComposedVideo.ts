import { assertFreeSpace } from '../storage/freeSpace';

import { estimateAudioBytes, estimateOutputBytes } from './estimateOutputBytes';
import { MediaError } from './MediaEngine';
import type { VideoSize } from './MediaStages';
import type { Operation } from './Operation';
import { getSourceFormat } from './probeSources';
import { estimateTemporaryPcmBytes, renderAudioTrack, type ProbedRenderPlan } from './renderAudio';

const WEIGHTS = { audio: 1, video: 9 };

/** H.264 encoders accept even dimensions only. */
export function roundToEvenSize({ width, height }: VideoSize): VideoSize {
  return { width: width + (width % 2), height: height + (height % 2) };
}

/** Returns the path of a temporary `.mp4` file with the size of the first source. */
export async function renderComposedVideo(
  operation: Operation,
  plan: ProbedRenderPlan,
): Promise<string> {
  const videos = plan.sources.map((source, index) => {
    if (source.kind === 'file' && source.info.video) return { ...source, size: source.info.video };
    throw new MediaError('invalidParameter', `sources.${index}: expected a video track`);
  });
  const size = roundToEvenSize(videos[0].size);
  const hasAudio = plan.sources.some(getSourceFormat);
  const temporaryBytes = hasAudio ? estimateTemporaryPcmBytes(plan) + estimateAudioBytes(plan) : 0;
  const { fileStore } = operation;
  assertFreeSpace(fileStore, temporaryBytes + estimateOutputBytes(plan, fileStore, size));

  const [audioPart, videoPart] = operation.splitProgress([
    hasAudio ? WEIGHTS.audio : 0,
    WEIGHTS.video,
  ]);
  const audioPath = hasAudio ? await renderAudioTrack(audioPart, plan) : null;
  const ranges = videos.flatMap(({ path, ranges }) =>
    ranges.map(({ startMs, endMs }) => ({ path, startMs, endMs })),
  );
  const outputPath = operation.createTemporaryPath('mp4');
  const { speed } = plan.effects;
  await videoPart.runStage('composeVideo', { ...size, ranges, speed, audioPath, outputPath });
  return outputPath;
}
