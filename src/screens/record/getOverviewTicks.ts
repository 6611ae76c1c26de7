const TICK_STEPS_MS = [5, 10, 15, 30, 60, 120, 180, 300].map((seconds) => seconds * 1000);
const MINIMUM_SPACING = 56;

/** Round ages between the two ends of the overview, whose own labels they stay clear of. */
export function getOverviewTicks(
  durationMs: number,
  width: number,
): { ageMs: number; x: number }[] {
  const stepMs = TICK_STEPS_MS.find((step) => (step / durationMs) * width >= MINIMUM_SPACING);
  if (stepMs === undefined) return [];
  return Array.from({ length: Math.floor(durationMs / stepMs) }, (_, index) => {
    const ageMs = (index + 1) * stepMs;
    return { ageMs, x: width * (1 - ageMs / durationMs) };
  }).filter(({ x }) => x >= MINIMUM_SPACING);
}
