import { listRulerTicks, RULER_LABEL_WIDTH } from './rulerTicks';
import { convertTimeToX } from './viewport';

test.each([3000, 60_000, 900_000, 6 * 3_600_000])(
  'labels do not overlap with %d ms visible',
  (visibleMs) => {
    const viewport = { startMs: 0, visibleMs, width: 320 };

    const [firstX, secondX] = listRulerTicks(viewport, visibleMs, 0).map((timeMs) =>
      convertTimeToX(viewport, timeMs),
    );

    expect(secondX - firstX).toBeGreaterThanOrEqual(RULER_LABEL_WIDTH);
  },
);

test('ticks count back from an origin at the end', () => {
  const viewport = { startMs: 0, visibleMs: 47_000, width: 390 };

  expect(listRulerTicks(viewport, 47_000, 47_000)).toEqual([7000, 17_000, 27_000, 37_000, 47_000]);
});
