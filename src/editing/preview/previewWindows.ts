import type { TimeRange } from '../../media/RenderPlan';

/**
 * A preview is rendered in windows of output time, so that it starts equally fast for any duration.
 * The last window also takes the remainder, so no window boundary is inside a fade.
 */
export const PREVIEW_WINDOW_MS = 60_000;

export function getWindowCount(durationMs: number): number {
  return Math.max(1, Math.floor(durationMs / PREVIEW_WINDOW_MS));
}

export function getWindowIndex(durationMs: number, outputMs: number): number {
  return Math.min(Math.floor(outputMs / PREVIEW_WINDOW_MS), getWindowCount(durationMs) - 1);
}

export function getWindowRange(durationMs: number, windowIndex: number): TimeRange {
  const startMs = windowIndex * PREVIEW_WINDOW_MS;
  const isLast = windowIndex === getWindowCount(durationMs) - 1;
  return { startMs, endMs: isLast ? durationMs : startMs + PREVIEW_WINDOW_MS };
}
