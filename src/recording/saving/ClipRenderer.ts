import type { Clip, ClipType } from '../../clips/Clip';
import type { ClipFileAdder } from '../../clips/createClipFileAdder';
import { getThumbnailPath } from '../../clips/fileNames';
import { formatDateTime } from '../../i18n/formatDate';
import { convertFramesToMs } from '../../media/frameConversion';
import { MediaError, type MediaEngine } from '../../media/MediaEngine';
import { NO_EFFECTS, type AudioPlan, type RenderOutput } from '../../media/RenderPlan';
import { assertFreeSpace } from '../../storage/freeSpace';
import { getClipPath, getTemporaryPath } from '../../storage/paths';
import { getDurationMs } from '../buffer/BufferSnapshot';
import { type BufferRange } from '../buffer/frames';
import type { BufferStorage } from '../buffer/RollingBuffer';
import type { SegmentStore } from '../buffer/SegmentStore';
import { VIDEO_BIT_RATE } from '../CameraServices';

import { createJobDeletion, type SaveJob } from './saveJobRepository';

const EXTENSIONS = { audio: 'm4a', video: 'mp4' };

type RenderedFile = { type: ClipType; outputPath: string; durationMs: number };

export function createAudioPlan(
  segments: SegmentStore,
  range: BufferRange & { sampleRate: number },
): AudioPlan {
  const { sampleRate } = range;
  return {
    sources: [{ kind: 'pcm', sampleRate, channelCount: 1, ranges: segments.listPcmRanges(range) }],
    effects: NO_EFFECTS,
  };
}

/** Turns one save job into a clip. */
export class ClipRenderer {
  constructor(
    private readonly storage: BufferStorage,
    private readonly mediaEngine: MediaEngine,
    private readonly clips: ClipFileAdder,
  ) {}

  /** Throws `InsufficientStorageError` when the estimated output of `job` does not fit. */
  assertOutputFits(job: SaveJob): void {
    const bitRate = job.audioBitRate + (job.mode === 'video' ? VIDEO_BIT_RATE : 0);
    assertFreeSpace(this.storage.fileStore, Math.ceil((bitRate / 8000) * getDurationMs(job)));
  }

  /** Inserts the clip and deletes the job in one transaction. */
  async renderJob(job: SaveJob): Promise<Clip> {
    this.deleteOutputFiles(job);
    const { type, outputPath, durationMs } =
      job.mode === 'video'
        ? await this.renderVideo(job)
        : await this.renderFile(job, { kind: 'audio' });
    return this.clips.addClipFromFile(
      outputPath,
      {
        id: job.clipId,
        title: formatDateTime(new Date(job.capturedAt)),
        type,
        durationMs,
        origin: 'buffer',
        markers: job.markers,
        peaks: job.peaks,
      },
      { relatedWrite: createJobDeletion(job.clipId) },
    );
  }

  /** Deletes what an attempt that was killed before its commit left in the clips directory. */
  deleteOutputFiles({ clipId }: SaveJob): void {
    const clipPaths = Object.values(EXTENSIONS).map((extension) => getClipPath(clipId, extension));
    for (const path of [...clipPaths, getThumbnailPath(clipId)]) {
      this.storage.fileStore.deletePath(path);
    }
  }

  /** Falls back to an audio clip when every camera segment is lost, or the job allows the loss. */
  private async renderVideo(job: SaveJob): Promise<RenderedFile> {
    const segments = this.storage.segments.listFiles(job, 'video').map(({ path, endFrame }) => ({
      path,
      endMs: convertFramesToMs(endFrame - job.startFrame, job.sampleRate),
    }));
    const { allowsVideoLoss } = job;
    try {
      return await this.renderFile(job, { kind: 'remuxedVideo', segments, allowsVideoLoss });
    } catch (error) {
      const isVideoLost = error instanceof MediaError && error.code === 'noUsableVideo';
      if (!isVideoLost && !allowsVideoLoss) throw error;
      return this.renderFile(job, { kind: 'audio' });
    }
  }

  private async renderFile(job: SaveJob, output: RenderOutput): Promise<RenderedFile> {
    const type = output.kind === 'audio' ? 'audio' : 'video';
    const outputPath = getTemporaryPath(`${job.clipId}.${EXTENSIONS[type]}`);
    const { durationMs } = await this.mediaEngine.renderClip(
      { ...createAudioPlan(this.storage.segments, job), output, audioBitRate: job.audioBitRate },
      outputPath,
    );
    return { type, outputPath, durationMs };
  }
}
