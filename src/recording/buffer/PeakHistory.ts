import { encodePeak } from '../../media/peaks';

import { getFramesPerPeak, PEAKS_PER_SEGMENT, type FrameRange } from './frames';

/** The waveform of a buffer, as one array of peaks per segment. */
export class PeakHistory {
  private readonly framesPerPeak: number;
  private readonly peaksBySegmentIndex = new Map<number, Uint8Array>();

  constructor(sampleRate: number) {
    this.framesPerPeak = getFramesPerPeak(sampleRate);
  }

  addSamples(startFrame: number, samples: Int16Array): void {
    let sampleIndex = 0;
    while (sampleIndex < samples.length) {
      const peakIndex = this.getPeakIndex(startFrame + sampleIndex);
      const endIndex = Math.min((peakIndex + 1) * this.framesPerPeak - startFrame, samples.length);
      const peak = encodePeak(findMaximumMagnitude(samples, sampleIndex, endIndex));
      const peaks = this.getSegmentPeaks(startFrame + sampleIndex);
      peaks[peakIndex % PEAKS_PER_SEGMENT] = Math.max(peaks[peakIndex % PEAKS_PER_SEGMENT], peak);
      sampleIndex = endIndex;
    }
  }

  /** Returns the mutable peaks of the segment that contains `frame`. */
  getSegmentPeaks(frame: number): Uint8Array {
    const segmentIndex = this.getSegmentIndex(frame);
    const peaks = this.peaksBySegmentIndex.get(segmentIndex) ?? new Uint8Array(PEAKS_PER_SEGMENT);
    this.peaksBySegmentIndex.set(segmentIndex, peaks);
    return peaks;
  }

  /** Returns a copy of the peaks whose interval ends inside `range`. */
  readPeaks(range: FrameRange): Uint8Array {
    const startIndex = this.getPeakIndex(range.startFrame);
    const result = new Uint8Array(this.getPeakIndex(range.endFrame) - startIndex);
    let offset = 0;
    while (offset < result.length) {
      const indexInSegment = (startIndex + offset) % PEAKS_PER_SEGMENT;
      const peakCount = Math.min(PEAKS_PER_SEGMENT - indexInSegment, result.length - offset);
      const segmentIndex = Math.floor((startIndex + offset) / PEAKS_PER_SEGMENT);
      const peaks = this.peaksBySegmentIndex.get(segmentIndex);
      if (peaks) result.set(peaks.subarray(indexInSegment, indexInSegment + peakCount), offset);
      offset += peakCount;
    }
    return result;
  }

  deleteSegmentsBefore(frame: number): void {
    const firstSegmentIndex = this.getSegmentIndex(frame);
    for (const segmentIndex of this.peaksBySegmentIndex.keys()) {
      if (segmentIndex < firstSegmentIndex) this.peaksBySegmentIndex.delete(segmentIndex);
    }
  }

  getPeakIndex(frame: number): number {
    return Math.floor(frame / this.framesPerPeak);
  }

  private getSegmentIndex(frame: number): number {
    return Math.floor(this.getPeakIndex(frame) / PEAKS_PER_SEGMENT);
  }
}

function findMaximumMagnitude(samples: Int16Array, startIndex: number, endIndex: number): number {
  let minimum = 0;
  let maximum = 0;
  // Comparisons are faster than Math.max and Math.abs on Hermes.
  for (let index = startIndex; index < endIndex; index++) {
    const sample = samples[index];
    if (sample > maximum) maximum = sample;
    else if (sample < minimum) minimum = sample;
  }
  return Math.max(maximum, -minimum);
}
