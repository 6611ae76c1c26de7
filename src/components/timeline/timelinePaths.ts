import type { TimeRange } from '../../media/RenderPlan';
import { clampNumber } from '../../utils/clampNumber';
import { BAR_PITCH, createBarPath } from '../waveform/createBarPath';

import { readBarPeaks, type PeakPyramid } from './PeakPyramid';
import {
  convertTimeToClampedX,
  convertTimeToX,
  convertXToTime,
  getMsPerPoint,
  isTimeVisible,
  type Viewport,
} from './viewport';

export type WaveformLayout = {
  durationMs: number;
  /** Disjoint and in ascending order. */
  keptRanges: readonly TimeRange[];
  height: number;
  /** A linear gain. */
  volume: number;
};

const FADE_SEGMENT_COUNT = 24;

/** Returns the visible bars inside and outside `keptRanges`. */
export function createWaveformPaths(
  pyramid: PeakPyramid,
  viewport: Viewport,
  { durationMs, keptRanges, height, volume }: WaveformLayout,
): { keptPath: string; removedPath: string } {
  'worklet';
  // Bars are aligned to time, not to the view, so that they keep their heights during a pan.
  const barMs = getMsPerPoint(viewport) * BAR_PITCH;
  const firstBarIndex = Math.max(0, Math.floor(convertXToTime(viewport, 0) / barMs));
  const endMs = Math.min(durationMs, convertXToTime(viewport, viewport.width));
  const barCount = Math.max(0, Math.round(endMs / barMs) - firstBarIndex);
  // A peak is the square root of a magnitude.
  const peakGain = Math.sqrt(volume);
  const bars = readBarPeaks(pyramid, barMs, firstBarIndex, barCount).map((peak) =>
    Math.min(255, peak * peakGain),
  );
  const offsetX = Math.round(convertTimeToX(viewport, firstBarIndex * barMs) * 4) / 4;
  const createPath = (startIndex: number, endIndex: number) =>
    createBarPath(bars, { height, offsetX, startIndex, endIndex });
  const getIndex = (timeMs: number) =>
    clampNumber(Math.round(timeMs / barMs) - firstBarIndex, 0, barCount);

  let keptPath = '';
  let removedPath = '';
  let nextIndex = 0;
  for (const range of keptRanges) {
    removedPath += createPath(nextIndex, getIndex(range.startMs));
    nextIndex = getIndex(range.endMs);
    keptPath += createPath(getIndex(range.startMs), nextIndex);
  }
  return { keptPath, removedPath: removedPath + createPath(nextIndex, barCount) };
}

export function createBoxPath(
  viewport: Viewport,
  ranges: readonly TimeRange[],
  top: number,
  bottom: number,
): string {
  'worklet';
  let path = '';
  for (const range of ranges) {
    const startX = convertTimeToClampedX(viewport, range.startMs);
    const endX = convertTimeToClampedX(viewport, range.endMs);
    if (startX < endX) path += `M${startX} ${top}H${endX}V${bottom}H${startX}Z`;
  }
  return path;
}

/** Repeats `shape`, a path of relative commands, from the top of each visible time. */
export function createStampPath(
  viewport: Viewport,
  timesMs: readonly number[],
  shape: string,
): string {
  'worklet';
  let path = '';
  for (const timeMs of timesMs) {
    if (isTimeVisible(viewport, timeMs)) path += `M${convertTimeToX(viewport, timeMs)} 0${shape}`;
  }
  return path;
}

/** Returns the area above the gain curve, from silence at `silentMs` to full volume at `fullMs`. */
export function createFadePath(
  viewport: Viewport,
  silentMs: number,
  fullMs: number,
  height: number,
): string {
  'worklet';
  const silentX = convertTimeToX(viewport, silentMs);
  const fullX = convertTimeToX(viewport, fullMs);
  const isVisible = Math.max(silentX, fullX) > 0 && Math.min(silentX, fullX) < viewport.width;
  if (silentMs === fullMs || !isVisible) return '';
  let path = `M${silentX} 1`;
  for (let index = 0; index <= FADE_SEGMENT_COUNT; index++) {
    const fraction = index / FADE_SEGMENT_COUNT;
    // The raised cosine of the signal processing core.
    const y = 1 + (height - 1) * (0.5 + 0.5 * Math.cos(fraction * Math.PI));
    path += `L${silentX + (fullX - silentX) * fraction} ${y}`;
  }
  return `${path}Z`;
}
