import { MediaError } from '../../../src/media/MediaEngine';
import {
  BYTES_PER_SAMPLE,
  type MediaStages,
  type PcmInput,
  type VideoSize,
} from '../../../src/media/MediaStages';
import { sumValues } from '../../../src/media/planDuration';
import type { MemoryFileStore } from '../MemoryFileStore';

import { createFakeThumbnail } from './createFakeThumbnail';
import { createFakeVideo, readFakeVideoTrack, type FakeVideoTrack } from './fakeMediaFiles';
import {
  applyEffects,
  computePeaks,
  concatenateSamples,
  convertFormat,
} from './fakeSignalProcessing';
import { decodeWav, encodeWav, getBytesView, type PcmAudio } from './wav';

/** `audio` of a video without an audio track is silence of the video's duration. */
export type DecodedFile = { audio: PcmAudio; video: FakeVideoTrack | null; thumbnail?: Uint8Array };

/** Decodes a file that is not a 16-bit WAV file. Returns null when it is unsupported. */
export type FileDecoder = (bytes: Uint8Array<ArrayBuffer>) => Promise<DecodedFile | null>;

/** Stages in memory. Their "encoded" output is a WAV file, which a browser plays. */
export function createFakeMediaStages(
  fileStore: MemoryFileStore,
  decodeOtherFile?: FileDecoder,
): MediaStages {
  function readBytes(path: string): Uint8Array<ArrayBuffer> {
    const bytes = fileStore.getBytes(path);
    if (!bytes) throw new MediaError('missingFile', `No such file: path=${path}`);
    return bytes;
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    if (bytes.length > fileStore.getFreeBytes()) {
      throw new MediaError('insufficientStorage', `No space left on device: path=${path}`);
    }
    fileStore.writeBytes(path, bytes);
  }

  async function decodeFile(path: string): Promise<DecodedFile> {
    const bytes = readBytes(path);
    const audio = decodeWav(bytes);
    const file = audio
      ? { audio, video: readFakeVideoTrack(bytes) }
      : await decodeOtherFile?.(bytes);
    if (!file) throw new MediaError('unsupportedFile', `Unknown format: path=${path}`);
    return file;
  }

  function readInput({ sampleRate, channelCount, ranges }: PcmInput): PcmAudio {
    const parts = ranges.map(({ path, startFrame, frameCount }) => {
      if (path === null) return new Int16Array(frameCount * channelCount);
      const { buffer } = readBytes(path);
      const frameBytes = channelCount * BYTES_PER_SAMPLE;
      if ((startFrame + frameCount) * frameBytes > buffer.byteLength) {
        throw new MediaError('failed', `The range exceeds the file: path=${path}`);
      }
      return new Int16Array(buffer, startFrame * frameBytes, frameCount * channelCount);
    });
    return { sampleRate, channelCount, samples: concatenateSamples(parts) };
  }

  async function createVideo(size: VideoSize | null, audioPath: string | null, durationMs: number) {
    const content = audioPath ? { audio: (await decodeFile(audioPath)).audio } : { durationMs };
    return createFakeVideo({ ...size, ...content, hasAudio: audioPath !== null });
  }

  return {
    probeFile: async ({ path }) => {
      const { audio, video } = await decodeFile(path);
      const { sampleRate, channelCount, samples } = audio;
      return {
        type: video ? 'video' : 'audio',
        durationMs: ((samples.length / channelCount) * 1000) / sampleRate,
        audio: video?.hasAudio === false ? null : { sampleRate, channelCount },
        video: video && { width: video.width, height: video.height },
        videoFormatId: video && `${video.width}x${video.height}`,
      };
    },
    extractThumbnail: async ({ path, outputPath }) =>
      writeBytes(outputPath, (await decodeFile(path)).thumbnail ?? createFakeThumbnail()),
    decodeAudio: async ({ path, startMs, endMs, outputPath }) => {
      const { sampleRate, channelCount, samples } = (await decodeFile(path)).audio;
      const getOffset = (timeMs: number) => Math.round((timeMs * sampleRate) / 1000) * channelCount;
      const rangeSamples = samples.subarray(getOffset(startMs), getOffset(endMs));
      writeBytes(outputPath, getBytesView(rangeSamples));
      return { sampleRate, channelCount, frameCount: rangeSamples.length / channelCount };
    },
    computePeaks: async (input) => computePeaks(readInput(input)),
    processAudio: async ({ inputs, effects, sampleRate, channelCount, container, outputPath }) => {
      const format = { sampleRate, channelCount };
      const parts = inputs.map((input) => convertFormat(readInput(input), format));
      const samples = applyEffects({ ...format, samples: concatenateSamples(parts) }, effects);
      const bytes = container === 'wav' ? encodeWav({ ...format, samples }) : getBytesView(samples);
      writeBytes(outputPath, bytes);
      return { frameCount: samples.length / channelCount };
    },
    encodeAudio: async (request) => writeBytes(request.outputPath, encodeWav(readInput(request))),
    remuxVideo: async ({ segments, audioPath, durationMs, outputPath }) => {
      const { video } = await decodeFile(segments[0].path);
      writeBytes(outputPath, await createVideo(video, audioPath, durationMs));
    },
    composeVideo: async ({ ranges, speed, width, height, audioPath, outputPath }) => {
      const durationMs = sumValues(ranges.map((range) => range.endMs - range.startMs)) / speed;
      writeBytes(outputPath, await createVideo({ width, height }, audioPath, durationMs));
    },
  };
}
