import { BYTES_PER_SAMPLE, type PcmFormat } from '../../../src/media/MediaStages';

/** `samples` is interleaved. */
export type PcmAudio = PcmFormat & { samples: Int16Array };

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;

export function getBytesView(array: ArrayBufferView): Uint8Array {
  return new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
}

export function getDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readTag(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function writeTag(bytes: Uint8Array, offset: number, tag: string): void {
  bytes.set(
    [...tag].map((character) => character.charCodeAt(0)),
    offset,
  );
}

function createFormatChunk({ sampleRate, channelCount }: PcmFormat): Uint8Array {
  const chunk = new Uint8Array(FORMAT_CHUNK_BYTES);
  const view = getDataView(chunk);
  view.setUint16(0, PCM_FORMAT_TAG, true);
  view.setUint16(2, channelCount, true);
  view.setUint32(4, sampleRate, true);
  view.setUint32(8, sampleRate * channelCount * BYTES_PER_SAMPLE, true);
  view.setUint16(12, channelCount * BYTES_PER_SAMPLE, true);
  view.setUint16(14, 8 * BYTES_PER_SAMPLE, true);
  return chunk;
}

/** Returns a 16-bit WAV file. Each of `extraChunks` has a four-letter tag and an even length. */
export function encodeWav(
  audio: PcmAudio,
  extraChunks: Record<string, Uint8Array> = {},
): Uint8Array<ArrayBuffer> {
  const chunks = Object.entries({
    'fmt ': createFormatChunk(audio),
    ...extraChunks,
    data: getBytesView(audio.samples),
  });
  const bytes = new Uint8Array(
    chunks.reduce((sum, [, chunk]) => sum + CHUNK_HEADER_BYTES + chunk.length, RIFF_HEADER_BYTES),
  );
  const view = getDataView(bytes);
  writeTag(bytes, 0, 'RIFF');
  view.setUint32(4, bytes.length - CHUNK_HEADER_BYTES, true);
  writeTag(bytes, 8, 'WAVE');
  let offset = RIFF_HEADER_BYTES;
  for (const [tag, chunk] of chunks) {
    writeTag(bytes, offset, tag);
    view.setUint32(offset + 4, chunk.length, true);
    bytes.set(chunk, offset + CHUNK_HEADER_BYTES);
    offset += CHUNK_HEADER_BYTES + chunk.length;
  }
  return bytes;
}

export function findWavChunk(bytes: Uint8Array, tag: string): Uint8Array | null {
  if (readTag(bytes, 0) !== 'RIFF' || readTag(bytes, 8) !== 'WAVE') return null;
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= bytes.length) {
    const sizeBytes = getDataView(bytes).getUint32(offset + 4, true);
    const startOffset = offset + CHUNK_HEADER_BYTES;
    if (readTag(bytes, offset) === tag) return bytes.subarray(startOffset, startOffset + sizeBytes);
    offset = startOffset + sizeBytes + (sizeBytes % 2);
  }
  return null;
}

/** Returns null unless `bytes` is a 16-bit PCM WAV file. `samples` shares its memory. */
export function decodeWav(bytes: Uint8Array | null): PcmAudio | null {
  const formatChunk = bytes && findWavChunk(bytes, 'fmt ');
  const data = bytes && findWavChunk(bytes, 'data');
  if (!formatChunk || !data || formatChunk.length < FORMAT_CHUNK_BYTES) return null;
  const view = getDataView(formatChunk);
  if (view.getUint16(0, true) !== PCM_FORMAT_TAG || view.getUint16(14, true) !== 16) return null;
  return {
    sampleRate: view.getUint32(4, true),
    channelCount: view.getUint16(2, true),
    samples: new Int16Array(data.buffer, data.byteOffset, Math.floor(data.length / 2)),
  };
}
