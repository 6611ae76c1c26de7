import { convertXToTime, getMsPerPoint, type Viewport } from './viewport';

/** Fits the longest label, `−5:59:59`. */
export const RULER_LABEL_WIDTH = 52;

const TICK_INTERVALS_SEC = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200];

/** Returns the visible tick times: multiples of a round interval, counted from `originMs`. */
export function listRulerTicks(viewport: Viewport, durationMs: number, originMs: number): number[] {
  'worklet';
  const minimumIntervalSec = (RULER_LABEL_WIDTH * getMsPerPoint(viewport)) / 1000;
  const intervalSec =
    TICK_INTERVALS_SEC.find((candidateSec) => candidateSec >= minimumIntervalSec) ??
    Math.ceil(minimumIntervalSec / 3600) * 3600;
  const intervalMs = intervalSec * 1000;
  const startMs = Math.max(0, convertXToTime(viewport, 0));
  const endMs = Math.min(durationMs, convertXToTime(viewport, viewport.width));

  const ticksMs: number[] = [];
  const firstTickMs = originMs + Math.ceil((startMs - originMs) / intervalMs) * intervalMs;
  for (let tickMs = firstTickMs; tickMs <= endMs; tickMs += intervalMs) ticksMs.push(tickMs);
  return ticksMs;
}
