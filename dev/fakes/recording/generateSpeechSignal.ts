const PITCH_HZ = 150;
const HARMONIC_GAINS = [0.45, 0.3, 0.2, 0.12, 0.06];

/** Syllables within phrases, from 0 to 1. */
function getEnvelope(timeSec: number): number {
  const syllable = 0.7 + 0.3 * Math.sin(2 * Math.PI * 3.7 * timeSec);
  const phrase = Math.sin(1.9 * timeSec + Math.sin(0.7 * timeSec)) ** 2;
  const emphasis = 0.65 + 0.35 * Math.sin(0.83 * timeSec);
  const passage = 0.55 + 0.45 * Math.sin(0.11 * timeSec + 0.9 * Math.sin(0.043 * timeSec) - 0.1);
  return 0.002 + syllable * phrase * emphasis * passage;
}

/** Returns a hum with the rhythm of speech. It depends only on the frame, so calls join seamlessly. */
export function generateSpeechSignal(
  startFrame: number,
  frameCount: number,
  sampleRate: number,
): Int16Array {
  const periodFrames = Math.round(sampleRate / PITCH_HZ);
  const period = Array.from({ length: periodFrames }, (_, frame) =>
    HARMONIC_GAINS.reduce(
      (sum, gain, index) =>
        sum + gain * Math.sin((2 * Math.PI * (index + 1) * frame) / periodFrames),
      0,
    ),
  );
  const samples = new Int16Array(frameCount);
  let amplitude = 0;
  for (let index = 0; index < frameCount; index++) {
    const phase = (startFrame + index) % periodFrames;
    if (phase === 0 || index === 0) {
      amplitude = 32_000 * getEnvelope((startFrame + index - phase) / sampleRate);
    }
    samples[index] = amplitude * period[phase];
  }
  return samples;
}
