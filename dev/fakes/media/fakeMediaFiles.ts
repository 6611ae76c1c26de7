import type { VideoSize } from '../../../src/media/MediaStages';

import {
  decodeWav,
  encodeWav,
  findWavChunk,
  getBytesView,
  getDataView,
  type PcmAudio,
} from './wav';

export { decodeWav };

/** A fake video is a WAV file with this extra chunk, which players skip. */
const VIDEO_CHUNK_TAG = 'vide';
const DEFAULT_SAMPLE_RATE = 8000;
const TONE_FREQUENCY_HZ = 440;
const TONE_AMPLITUDE = 8000;

export type FakeVideoTrack = VideoSize & { hasAudio: boolean };

type ToneOptions = { durationMs: number; sampleRate?: number; channelCount?: number };

function createTone({
  durationMs,
  sampleRate = DEFAULT_SAMPLE_RATE,
  channelCount = 1,
}: ToneOptions): PcmAudio {
  const oneSecond = Int16Array.from({ length: sampleRate * channelCount }, (_, index) => {
    const timeSeconds = Math.floor(index / channelCount) / sampleRate;
    return TONE_AMPLITUDE * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * timeSeconds);
  });
  const samples = new Int16Array(Math.round((durationMs * sampleRate) / 1000) * channelCount);
  for (let offset = 0; offset < samples.length; offset += oneSecond.length) {
    samples.set(oneSecond.subarray(0, samples.length - offset), offset);
  }
  return { sampleRate, channelCount, samples };
}

/** Returns an audio file that contains a tone. */
export function createFakeAudio(options: ToneOptions): Uint8Array<ArrayBuffer> {
  return encodeWav(createTone(options));
}

/** The video contains `audio`, or else a tone of `durationMs`, or silence without `hasAudio`. */
export function createFakeVideo(
  options: Partial<FakeVideoTrack> & ({ durationMs: number } | { audio: PcmAudio }),
): Uint8Array<ArrayBuffer> {
  const { width = 1080, height = 1920, hasAudio = true } = options;
  const videoChunk = getBytesView(Uint32Array.of(width, height, Number(hasAudio)));
  const chunks = { [VIDEO_CHUNK_TAG]: videoChunk };
  if ('audio' in options) return encodeWav(options.audio, chunks);
  if (hasAudio) return encodeWav(createTone(options), chunks);
  const samples = new Int16Array(Math.round((options.durationMs * DEFAULT_SAMPLE_RATE) / 1000));
  return encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channelCount: 1, samples }, chunks);
}

/** Returns null unless `bytes` is a fake video. */
export function readFakeVideoTrack(bytes: Uint8Array): FakeVideoTrack | null {
  const chunk = findWavChunk(bytes, VIDEO_CHUNK_TAG);
  if (!chunk) return null;
  const view = getDataView(chunk);
  return {
    width: view.getUint32(0, true),
    height: view.getUint32(4, true),
    hasAudio: view.getUint32(8, true) === 1,
  };
}
