import type { PcmFormat } from './MediaStages';
import { getSourceFormat, type ProbedSource } from './probeSources';

/** Returns a format that the AAC encoders of both platforms accept at every supported bit rate. */
export function selectOutputFormat(sources: ProbedSource[]): PcmFormat {
  const formats = sources.map(getSourceFormat).filter((format) => format !== null);
  return {
    sampleRate: formats.every(({ sampleRate }) => 44_100 % sampleRate === 0) ? 44_100 : 48_000,
    channelCount: formats.some(({ channelCount }) => channelCount > 1) ? 2 : 1,
  };
}

/** Encoders reject high bit rates at the low sample rates that some microphones deliver. */
export function limitBitRate(bitRate: number, { sampleRate, channelCount }: PcmFormat): number {
  if (sampleRate >= 44_100) return bitRate;
  return Math.min(bitRate, channelCount * (sampleRate >= 16_000 ? 48_000 : 24_000));
}
