/** Lets a buffer continue when the microphone resumes at another sample rate. */
export function resampleLinearly(
  samples: Int16Array,
  sourceRate: number,
  targetRate: number,
): Int16Array {
  if (sourceRate === targetRate) return samples;
  const result = new Int16Array(Math.round((samples.length * targetRate) / sourceRate));
  const step = samples.length / result.length;
  for (let index = 0; index < result.length; index++) {
    const position = index * step;
    const leftIndex = Math.floor(position);
    const left = samples[leftIndex];
    const right = samples[leftIndex + 1] ?? left;
    result[index] = left + (right - left) * (position - leftIndex);
  }
  return result;
}
