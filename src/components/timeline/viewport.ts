import { PEAK_INTERVAL_MS } from '../../media/peaks';
import { clampNumber } from '../../utils/clampNumber';

/** The part of the timeline between the two insets, and the width of the view in points. */
export type Viewport = { startMs: number; visibleMs: number; width: number };

/** Leaves room for a handle outside each end of the timeline. */
export const TIMELINE_INSET = 24;
export const MINIMUM_VISIBLE_MS = 60 * PEAK_INTERVAL_MS;

export function getMsPerPoint(viewport: Viewport): number {
  'worklet';
  return viewport.visibleMs / Math.max(1, viewport.width - 2 * TIMELINE_INSET);
}

export function convertTimeToX(viewport: Viewport, timeMs: number): number {
  'worklet';
  return TIMELINE_INSET + (timeMs - viewport.startMs) / getMsPerPoint(viewport);
}

export function convertXToTime(viewport: Viewport, x: number): number {
  'worklet';
  return viewport.startMs + (x - TIMELINE_INSET) * getMsPerPoint(viewport);
}

/** Limits an off-screen coordinate, which is up to millions of points, to the view and its insets. */
export function convertTimeToClampedX(viewport: Viewport, timeMs: number): number {
  'worklet';
  const x = convertTimeToX(viewport, timeMs);
  return clampNumber(x, -TIMELINE_INSET, viewport.width + TIMELINE_INSET);
}

export function clampViewport(viewport: Viewport, durationMs: number): Viewport {
  'worklet';
  const visibleMs = clampNumber(viewport.visibleMs, MINIMUM_VISIBLE_MS, durationMs);
  const startMs = clampNumber(viewport.startMs, 0, durationMs - visibleMs);
  return { startMs, visibleMs, width: viewport.width };
}

/** Magnifies by `scale`, and keeps `anchorMs` at its x coordinate where the bounds allow. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  anchorMs: number,
  durationMs: number,
): Viewport {
  'worklet';
  const visibleMs = clampNumber(viewport.visibleMs / scale, MINIMUM_VISIBLE_MS, durationMs);
  const startMs = anchorMs - ((anchorMs - viewport.startMs) * visibleMs) / viewport.visibleMs;
  return clampViewport({ startMs, visibleMs, width: viewport.width }, durationMs);
}

export function isTimeVisible(viewport: Viewport, timeMs: number): boolean {
  'worklet';
  const x = convertTimeToX(viewport, timeMs);
  return x >= 0 && x <= viewport.width;
}

/** A screen reader's step: a fiftieth of the visible time, in whole tenths of a second. */
export function getAdjustmentStepMs(viewport: Viewport): number {
  return Math.ceil(viewport.visibleMs / 50 / 100) * 100;
}
