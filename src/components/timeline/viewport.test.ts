import { convertTimeToX, MINIMUM_VISIBLE_MS, zoomViewport } from './viewport';

const DURATION_MS = 60_000;
const viewport = { startMs: 20_000, visibleMs: 30_000, width: 390 };

test('a zoom keeps the anchor under the fingers', () => {
  const zoomedViewport = zoomViewport(viewport, 3, 42_000, DURATION_MS);

  expect(zoomedViewport.visibleMs).toBe(10_000);
  expect(convertTimeToX(zoomedViewport, 42_000)).toBeCloseTo(convertTimeToX(viewport, 42_000));
});

test('zooming out stops at the whole timeline', () => {
  expect(zoomViewport(viewport, 0.01, 42_000, DURATION_MS)).toMatchObject({
    startMs: 0,
    visibleMs: DURATION_MS,
  });
});

test('zooming in stops at the minimum visible time', () => {
  expect(zoomViewport(viewport, 1000, 42_000, DURATION_MS).visibleMs).toBe(MINIMUM_VISIBLE_MS);
});

test('a timeline below the minimum visible time fills the view', () => {
  const shortViewport = { startMs: 0, visibleMs: 1000, width: 390 };

  expect(zoomViewport(shortViewport, 2, 500, 1000)).toEqual(shortViewport);
});
