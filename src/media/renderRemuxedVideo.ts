import { assertFreeSpace } from '../storage/freeSpace';

import { estimateAudioBytes, estimateComposedBytes, sumFileBytes } from './estimateOutputBytes';
import { isStorageError, MediaError } from './MediaEngine';
import type { FileRange, VideoSize } from './MediaStages';
import type { Operation } from './Operation';
import { getPlanDurationMs } from './planDuration';
import {
  groupSegmentRuns,
  positionSegments,
  selectDominantSegments,
  type ProbedSegment,
  type SegmentRun,
  type TimelineSegment,
} from './positionSegments';
import { probeFile } from './probeSources';
import { estimateTemporaryPcmBytes, renderAudioTrack, type ProbedRenderPlan } from './renderAudio';
import { roundToEvenSize } from './renderComposedVideo';
import type { RemuxedVideoOutput } from './RenderPlan';

type VideoTask = {
  audioPath: string;
  durationMs: number;
  /** The estimated size of the output without re-encoding. */
  remuxedBytes: number;
  allowsVideoLoss?: boolean;
};

const WEIGHTS = { audio: 1, remux: 1, compose: 9 };

/** Skips a segment that is missing or unreadable. Its audio is in the plan's PCM source. */
async function probeSegments(
  operation: Operation,
  { segments, allowsVideoLoss }: RemuxedVideoOutput,
): Promise<ProbedSegment[]> {
  const probedSegments: ProbedSegment[] = [];
  for (const segment of segments) {
    try {
      const { durationMs, video, videoFormatId } = await probeFile(operation, segment.path);
      if (video) probedSegments.push({ ...segment, durationMs, size: video, videoFormatId });
    } catch (error) {
      const code = error instanceof MediaError ? error.code : 'failed';
      const isLost = code === 'missingFile' || code === 'unsupportedFile';
      if (!isLost && !allowsVideoLoss) throw error;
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
  try {
    await operation.runStage('remuxVideo', { segments, audioPath, durationMs, outputPath });
    return outputPath;
  } catch (error) {
    // A fallback needs this space.
    operation.fileStore.deletePath(outputPath);
    throw error;
  }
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
    // A fallback needs this space.
    for (const { path } of [...ranges, { path: outputPath }]) operation.fileStore.deletePath(path);
    throw error;
  }
}

async function renderTimeline(
  operation: Operation,
  timeline: TimelineSegment[],
  { audioPath, durationMs, remuxedBytes, allowsVideoLoss }: VideoTask,
): Promise<string> {
  // One track cannot hold two video formats, which a rotation or a camera switch produces.
  const dominantSegments = selectDominantSegments(timeline);
  if (dominantSegments.length < timeline.length) {
    const size = roundToEvenSize(dominantSegments[0].size);
    try {
      assertFreeSpace(operation.fileStore, remuxedBytes + estimateComposedBytes(durationMs, size));
      return await composeRuns(operation, groupSegmentRuns(timeline, durationMs), size, audioPath);
    } catch (error) {
      // Re-encoding needs more space, and the foreground on iOS, so a later attempt can succeed.
      if (!allowsVideoLoss) throw error;
    }
  }
  const run = { segments: dominantSegments, startMs: 0, endMs: durationMs };
  return remuxRun(operation, run, audioPath);
}

function canComeFromDamagedSegment(error: unknown): boolean {
  return !isStorageError(error) && !(error instanceof MediaError && error.code === 'cancelled');
}

/** Copies each segment alone, since a probe does not read the samples. */
async function listIntactSegments(
  operation: Operation,
  timeline: TimelineSegment[],
): Promise<TimelineSegment[]> {
  const intactSegments: TimelineSegment[] = [];
  for (const segment of timeline) {
    const run = {
      segments: [segment],
      startMs: Math.max(segment.offsetMs, 0),
      endMs: segment.endMs,
    };
    try {
      operation.fileStore.deletePath(await remuxRun(operation, run, null));
      intactSegments.push(segment);
    } catch (error) {
      if (!canComeFromDamagedSegment(error)) throw error;
    }
  }
  return intactSegments;
}

/** Returns the path of a temporary `.mp4` file. */
export async function renderRemuxedVideo(
  operation: Operation,
  plan: ProbedRenderPlan,
  output: RemuxedVideoOutput,
): Promise<string> {
  const { fileStore } = operation;
  const durationMs = getPlanDurationMs(plan);
  const timeline = positionSegments(await probeSegments(operation, output), durationMs);
  if (timeline.length === 0) {
    const segmentCount = output.segments.length;
    throw new MediaError('noUsableVideo', `No usable segment: segmentCount=${segmentCount}`);
  }
  const audioBytes = estimateAudioBytes(plan);
  const remuxedBytes = audioBytes + sumFileBytes(timeline, fileStore);
  assertFreeSpace(fileStore, estimateTemporaryPcmBytes(plan) + audioBytes + remuxedBytes);

  const [audioPart, videoPart] = operation.splitProgress([WEIGHTS.audio, WEIGHTS.remux]);
  const audioPath = await renderAudioTrack(audioPart, plan);
  const task = { audioPath, durationMs, remuxedBytes, allowsVideoLoss: output.allowsVideoLoss };
  try {
    return await renderTimeline(videoPart, timeline, task);
  } catch (error) {
    if (!canComeFromDamagedSegment(error)) throw error;
    const intactSegments = await listIntactSegments(videoPart, timeline);
    // When all segments fail, or none does, the cause is elsewhere and can be temporary.
    if (intactSegments.length === 0 || intactSegments.length === timeline.length) throw error;
    return renderTimeline(videoPart, intactSegments, task);
  }
}
