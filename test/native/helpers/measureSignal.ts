const SAMPLE_RATE = 48_000;

export function findPeak(samples: Int16Array): number {
  return samples.reduce(
    (peak, sample) => (sample > peak ? sample : -sample > peak ? -sample : peak),
    0,
  );
}

export function measureRms(samples: Int16Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** A click is a step between neighboring samples that exceeds the signal's own slope. */
export function findLargestStep(samples: Int16Array): number {
  return findPeak(samples.subarray(1).map((sample, index) => sample - samples[index]));
}

/** Counts the rising zero crossings of a pure tone at 48 kHz. */
export function measureFrequencyHz(samples: Int16Array): number {
  const crossingIndexes: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    if (samples[index - 1] < 0 && samples[index] >= 0) crossingIndexes.push(index);
  }
  const spanFrames = crossingIndexes.at(-1)! - crossingIndexes[0];
  return ((crossingIndexes.length - 1) * SAMPLE_RATE) / spanFrames;
}

export function sliceSamples(samples: Int16Array, startMs: number, endMs: number): Int16Array {
  return samples.subarray((startMs * SAMPLE_RATE) / 1000, (endMs * SAMPLE_RATE) / 1000);
}
