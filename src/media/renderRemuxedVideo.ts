import { estimateAudioBytes, estimateComposedBytes, sumFileBytes } from './estimateOutputBytes';
import { MediaError } from './MediaEngine';
import type { FileRange, VideoSize } from './MediaStages';
import type { Operation } from './Operation';
import { getPlanDurationMs } from './planDuration';
import {
  groupSegmentRuns,
  positionSegments,
  selectDominantSegments,
  type ProbedSegment,
  type SegmentRun,
} from './positionSegments';
import { probeFile } from './probeSources';
import { estimateTemporaryPcmBytes, renderAudioTrack, type ProbedRenderPlan } from './renderAudio';
import { roundToEvenSize } from './renderComposedVideo';
import type { CameraSegment } from './RenderPlan';
import { assertFreeSpace } from '../storage/freeSpace';

const WEIGHTS = { audio: 1, remux: 1, compose: 9 };

/** Skips a segment that is missing or unreadable. Its audio is in the plan's PCM source. */
async function probeSegments(
  operation: Operation,
  segments: CameraSegment[],
): Promise<ProbedSegment[]> {
  const probedSegments: ProbedSegment[] = [];
  for (const segment of segments) {
    try {
      const { durationMs, video, videoFormatId } = await probeFile(operation, segment.path);
      if (video) probedSegments.push({ ...segment, durationMs, size: video, videoFormatId });
    } catch (error) {
      const code = error instanceof MediaError ? error.code : 'failed';
      if (code !== 'missingFile' && code !== 'unsupportedFile') throw error;
    }
  }
  return probedSegments;
}

async function remuxRun(
  operation: Operation,
  run: SegmentRun,
  audioPath: string | null,
): Promise<string> {
  const segments = run.segments.map(({ path, offsetMs, endMs }) => ({
    path,
    offsetMs: offsetMs - run.startMs,
    endMs: endMs - run.startMs,
  }));
  const durationMs = run.endMs - run.startMs;
  const outputPath = operation.createTemporaryPath('mp4');
  await operation.runStage('remuxVideo', { segments, audioPath, durationMs, outputPath });
  return outputPath;
}

/** Remuxes each run, which closes its gaps, and re-encodes the runs as one video. */
async function composeRuns(
  operation: Operation,
  runs: SegmentRun[],
  size: VideoSize,
  audioPath: string,
): Promise<string> {
  const [remuxPart, composePart] = operation.splitProgress([WEIGHTS.remux, WEIGHTS.compose]);
  const runParts = remuxPart.splitProgress(runs.map((run) => run.endMs - run.startMs));
  const ranges: FileRange[] = [];
  const outputPath = operation.createTemporaryPath('mp4');
  try {
    for (const [index, run] of runs.entries()) {
      const path = await remuxRun(runParts[index], run, null);
      ranges.push({ path, startMs: 0, endMs: run.endMs - run.startMs });
    }
    const request = { ...size, ranges, speed: 1, audioPath, outputPath };
    await composePart.runStage('composeVideo', request);
    return outputPath;
  } catch (error) {
    // The caller's fallback needs this space.
    for (const { path } of [...ranges, { path: outputPath }]) operation.fileStore.deletePath(path);
    throw error;
  }
}

/** Returns the path of a temporary `.mp4` file. */
export async function renderRemuxedVideo(
  operation: Operation,
  plan: ProbedRenderPlan,
  segments: CameraSegment[],
): Promise<string> {
  const { fileStore } = operation;
  const durationMs = getPlanDurationMs(plan);
  const timeline = positionSegments(await probeSegments(operation, segments), durationMs);
  if (timeline.length === 0) {
    throw new MediaError('noUsableVideo', `No usable segment: segmentCount=${segments.length}`);
  }
  const audioBytes = estimateAudioBytes(plan);
  const remuxedBytes = audioBytes + sumFileBytes(timeline, fileStore);
  assertFreeSpace(fileStore, estimateTemporaryPcmBytes(plan) + audioBytes + remuxedBytes);

  const [audioPart, videoPart] = operation.splitProgress([WEIGHTS.audio, WEIGHTS.remux]);
  const audioPath = await renderAudioTrack(audioPart, plan);

  // One track cannot hold two video formats, which a rotation or a camera switch produces.
  const dominantSegments = selectDominantSegments(timeline);
  if (dominantSegments.length < timeline.length) {
    const size = roundToEvenSize(dominantSegments[0].size);
    try {
      assertFreeSpace(fileStore, remuxedBytes + estimateComposedBytes(durationMs, size));
      return await composeRuns(videoPart, groupSegmentRuns(timeline, durationMs), size, audioPath);
    } catch {
      // Re-encoding needs more space, and the foreground on iOS. The save then keeps the dominant
      // format and all of the audio. After a cancellation the next stage rejects without running.
    }
  }
  const run = { segments: dominantSegments, startMs: 0, endMs: durationMs };
  return remuxRun(videoPart, run, audioPath);
}
