import type { PcmFormat } from '../../../src/media/MediaStages';
import { encodePeak, PEAK_INTERVAL_MS } from '../../../src/media/peaks';
import type { AudioEffects } from '../../../src/media/RenderPlan';

import type { PcmAudio } from './wav';

const MAXIMUM_SAMPLE = 32767;
const NORMALIZED_PEAK = 29_000;
const GRAIN_SECONDS = 0.04;

export function concatenateSamples(parts: Int16Array[]): Int16Array {
  const samples = new Int16Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

function findPeakMagnitude(samples: Int16Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    const magnitude = samples[index] < 0 ? -samples[index] : samples[index];
    if (magnitude > peak) peak = magnitude;
  }
  return peak;
}

export function computePeaks({ samples, sampleRate, channelCount }: PcmAudio): Uint8Array {
  const framesPerPeak = (sampleRate * PEAK_INTERVAL_MS) / 1000;
  const getOffset = (peakIndex: number) => Math.round(peakIndex * framesPerPeak) * channelCount;
  const length = Math.ceil(samples.length / channelCount / framesPerPeak);
  return Uint8Array.from({ length }, (_, index) =>
    encodePeak(findPeakMagnitude(samples.subarray(getOffset(index), getOffset(index + 1)))),
  );
}

/** Takes the nearest earlier frame, and drops or repeats channels. */
export function convertFormat(audio: PcmAudio, format: PcmFormat): Int16Array {
  const { sampleRate, channelCount } = format;
  if (audio.sampleRate === sampleRate && audio.channelCount === channelCount) return audio.samples;
  const step = audio.sampleRate / sampleRate;
  const frameCount = Math.round(audio.samples.length / audio.channelCount / step);
  const samples = new Int16Array(frameCount * channelCount);
  for (let frame = 0; frame < frameCount; frame++) {
    const sourceOffset = ((frame * step) | 0) * audio.channelCount;
    for (let channel = 0; channel < channelCount; channel++) {
      samples[frame * channelCount + channel] =
        audio.samples[sourceOffset + (channel % audio.channelCount)];
    }
  }
  return samples;
}

/** Crossfades between grains at their original pitch. */
function changeSpeed({ samples, sampleRate, channelCount }: PcmAudio, speed: number): Int16Array {
  const output = new Int16Array(Math.round(samples.length / channelCount / speed) * channelCount);
  const grainLength = Math.ceil(sampleRate * GRAIN_SECONDS) * channelCount;
  const sourceHop = Math.round((grainLength / channelCount) * speed) * channelCount;
  for (let index = 0; index < output.length; index++) {
    const grainOffset = index % grainLength;
    const sourceIndex = ((index - grainOffset) / grainLength) * sourceHop + grainOffset;
    const previousGrainSample = samples[sourceIndex - sourceHop + grainLength] ?? 0;
    const weight = grainOffset / grainLength;
    output[index] = weight * (samples[sourceIndex] ?? 0) + (1 - weight) * previousGrainSample;
  }
  return output;
}

/** May modify `audio.samples`. Cleanup only normalizes, and the limiter is a clamp. */
export function applyEffects(audio: PcmAudio, effects: AudioEffects): Int16Array {
  const samples = effects.speed === 1 ? audio.samples : changeSpeed(audio, effects.speed);
  const normalizationGain = effects.cleanup
    ? NORMALIZED_PEAK / (findPeakMagnitude(samples) || NORMALIZED_PEAK)
    : 1;
  const gain = effects.volume * normalizationGain;
  const samplesPerMs = (audio.sampleRate * audio.channelCount) / 1000;
  const fadeInLength = effects.fadeInMs * samplesPerMs;
  const fadeOutLength = effects.fadeOutMs * samplesPerMs;
  if (gain === 1 && fadeInLength === 0 && fadeOutLength === 0) return samples;
  for (let index = 0; index < samples.length; index++) {
    const remainingLength = samples.length - index;
    let value = samples[index] * gain;
    if (index < fadeInLength) value *= index / fadeInLength;
    if (remainingLength < fadeOutLength) value *= remainingLength / fadeOutLength;
    if (value > MAXIMUM_SAMPLE) value = MAXIMUM_SAMPLE;
    samples[index] = value < -MAXIMUM_SAMPLE ? -MAXIMUM_SAMPLE : value;
  }
  return samples;
}
