import type { FileStore } from '../storage/FileStore';

import { BYTES_PER_SAMPLE, type PcmFormat, type VideoSize } from './MediaStages';
import { getPlanDurationMs, sumValues } from './planDuration';
import type { RenderPlan } from './RenderPlan';

const CONTAINER_OVERHEAD_FACTOR = 1.05;
/** About 16 Mb/s at 1080p, the upper end of the platforms' default encoder settings. */
const VIDEO_BYTES_PER_PIXEL_SECOND = 1;
const FULL_HD_SIZE = { width: 1920, height: 1080 };

export function estimatePcmBytes(durationMs: number, format: PcmFormat): number {
  const frameCount = Math.ceil((durationMs * format.sampleRate) / 1000);
  return frameCount * format.channelCount * BYTES_PER_SAMPLE;
}

export function estimateAudioBytes(plan: RenderPlan): number {
  const payloadBytes = ((getPlanDurationMs(plan) / 1000) * plan.audioBitRate) / 8;
  return Math.ceil(payloadBytes * CONTAINER_OVERHEAD_FACTOR);
}

export function estimateComposedBytes(durationMs: number, size: VideoSize): number {
  return Math.ceil((durationMs / 1000) * size.width * size.height * VIDEO_BYTES_PER_PIXEL_SECOND);
}

export function sumFileBytes(files: { path: string }[], fileStore: FileStore): number {
  return sumValues(files.map(({ path }) => fileStore.getFileSize(path) ?? 0));
}

/** Excludes temporary files. `videoSize` applies to `composedVideo` only. */
export function estimateOutputBytes(
  plan: RenderPlan,
  fileStore: FileStore,
  videoSize: VideoSize = FULL_HD_SIZE,
): number {
  switch (plan.output.kind) {
    case 'audio':
      return estimateAudioBytes(plan);
    case 'composedVideo':
      return estimateAudioBytes(plan) + estimateComposedBytes(getPlanDurationMs(plan), videoSize);
    case 'remuxedVideo':
      return estimateAudioBytes(plan) + sumFileBytes(plan.output.segments, fileStore);
  }
}
