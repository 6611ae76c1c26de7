import type { MemoryFileStore } from '../MemoryFileStore';

import { createFakeMediaEngine, type FakeMediaEngine } from './createFakeMediaEngine';
import type { DecodedFile } from './createFakeMediaStages';
import type { PcmAudio } from './wav';

const SAMPLE_RATE = 48_000;
const THUMBNAIL_WIDTH = 320;

async function decodeAudioTrack(bytes: Uint8Array<ArrayBuffer>): Promise<PcmAudio | null> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const buffer = await context.decodeAudioData(bytes.slice().buffer).catch(() => null);
  if (!buffer) return null;
  const channelCount = Math.min(buffer.numberOfChannels, 2);
  const samples = new Int16Array(buffer.length * channelCount);
  for (let channel = 0; channel < channelCount; channel++) {
    buffer.getChannelData(channel).forEach((value, frame) => {
      samples[frame * channelCount + channel] = 32767 * Math.max(-1, Math.min(value, 1));
    });
  }
  return { sampleRate: SAMPLE_RATE, channelCount, samples };
}

async function decodeVideoTrack(bytes: Uint8Array<ArrayBuffer>) {
  const video = document.createElement('video');
  const url = URL.createObjectURL(new Blob([bytes]));
  try {
    await new Promise((resolve) => {
      // A seek, unlike loading alone, guarantees a frame that can be drawn.
      video.onloadedmetadata = () => (video.currentTime = 0);
      video.onseeked = video.onerror = resolve;
      video.src = url;
    });
    const { videoWidth: width, videoHeight: height, duration: durationSeconds } = video;
    if (width === 0) return null;
    const canvas = new OffscreenCanvas(THUMBNAIL_WIDTH, (THUMBNAIL_WIDTH * height) / width);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { width, height, durationSeconds, thumbnail: new Uint8Array(await jpeg.arrayBuffer()) };
  } finally {
    // An element that is still buffering would request the revoked URL, and log an error.
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  }
}

async function decodeFile(bytes: Uint8Array<ArrayBuffer>): Promise<DecodedFile | null> {
  const [audio, video] = await Promise.all([decodeAudioTrack(bytes), decodeVideoTrack(bytes)]);
  if (!video) return audio && { audio, video: null };
  const { width, height, durationSeconds, thumbnail } = video;
  return {
    audio: audio ?? {
      sampleRate: SAMPLE_RATE,
      channelCount: 1,
      samples: new Int16Array(Math.round(durationSeconds * SAMPLE_RATE)),
    },
    video: { width, height, hasAudio: audio !== null },
    thumbnail,
  };
}

/** The fake engine, with the browser's decoders for imported files. */
export function createBrowserMediaEngine(fileStore: MemoryFileStore): FakeMediaEngine {
  // Consecutive stages read the same file, and the browser decodes only whole files.
  let lastResult: { digest: string; file: Promise<DecodedFile | null> } | undefined;
  return createFakeMediaEngine(fileStore, async (bytes) => {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-1', bytes)).join();
    if (lastResult?.digest !== digest) lastResult = { digest, file: decodeFile(bytes) };
    return lastResult.file;
  });
}
