import type { Page } from '@playwright/test';

import { expect, openScenario, test } from './helpers/fixtures';
import { dragBy, dragHandle, getButton, getSlider, selectTool } from './helpers/timeline';

function expectTime(page: Page, sliderName: string, expectedText: string | RegExp) {
  return expect(getSlider(page, sliderName)).toHaveAttribute('aria-valuetext', expectedText);
}

test.beforeEach(({ page }) => openScenario(page, 'editor', '/editor/sample-bridge'));

test('dragging the trim and cut handles exports a shorter copy', async ({ page }) => {
  await dragHandle(page, 'Trim start', 10 / 60);
  await dragHandle(page, 'Trim end', -20 / 60);
  await selectTool(page, 'Cut');
  await getButton(page, 'Add cut').click();
  await dragHandle(page, 'Cut start', -5 / 60);
  await dragHandle(page, 'Cut end', -3 / 60);
  await expect(page.getByText('Original 1:00 → copy 0:25')).toBeVisible();

  await getButton(page, 'Export copy').click();

  await expect(page).toHaveURL(/\/clip\//);
  const clips = await page.evaluate(() => window.previewSession.runtime?.clips.listClips());
  expect(clips?.[0].sourceClipId).toBe('sample-bridge');
  expect(Math.abs((clips?.[0].durationMs ?? 0) - 25_000)).toBeLessThanOrEqual(400);
});

test('closing the copy returns to the clip that the Editor was opened from', async ({ page }) => {
  await page.goto('/clip/sample-bridge');
  await getButton(page, 'Edit').click();
  await dragHandle(page, 'Trim start', 0.5);
  await getButton(page, 'Export copy').click();
  await expect(page).toHaveURL(/\/clip\/(?!sample-bridge)/);

  await getButton(page, 'Close').click();

  await expect(page).toHaveURL(/\/clip\/sample-bridge/);
});

test('one undo reverts a whole drag', async ({ page }) => {
  await dragHandle(page, 'Trim start', 0.5);
  await expectTime(page, 'Trim start', '0 min 30 sec');

  await getButton(page, 'Undo').click();

  await expectTime(page, 'Trim start', '0 min 0 sec');
});

test('a downward drag on the timeline keeps the sheet open', async ({ page }) => {
  await dragBy(page.getByTestId('timeline'), 0, 400);

  await expect(page).toHaveURL(/\/editor\//);
  await expect(getButton(page, 'Export copy')).toBeInViewport();
});

test('a drag on the zoomed timeline pans it', async ({ page }) => {
  await getButton(page, 'Zoom in').click();
  await expect(getButton(page, 'Zoom out')).toBeEnabled();

  await dragBy(page.getByTestId('timeline'), -150);

  await expectTime(page, 'Visible part', /^0 min [1-3]\d/);
  await expectTime(page, 'Playhead', '0 min 0 sec');
});

// Under Jest, Reanimated does not run the second pass of its mappers that this needs.
test('the zoomed view follows the playhead', async ({ page }) => {
  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Zoom in').click();

  await getButton(page, 'Forward 10 seconds').click();
  await getButton(page, 'Forward 10 seconds').click();

  await expectTime(page, 'Visible part', /^0 min 12/);
});

test('a pinch zooms in', async ({ page }) => {
  await expect(getButton(page, 'Zoom out')).toBeDisabled();
  const session = await page.context().newCDPSession(page);
  const getTouches = (distance: number) =>
    [-1, 1].map((side) => ({ x: 195 + side * distance, y: 300 }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouches(20),
  });
  for (let distance = 30; distance <= 120; distance += 10) {
    const touchPoints = getTouches(distance);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getButton(page, 'Zoom out')).toBeEnabled();
});

test('dragging a slider changes the length of the copy', async ({ page }) => {
  await selectTool(page, 'Speed');

  await dragBy(getSlider(page, 'Speed'), 140);

  await expect(page.getByText('Original 1:00 → copy 0:30')).toBeVisible();
});

test('the preview plays from the trim start', async ({ page }) => {
  await dragHandle(page, 'Trim start', 0.5);

  await getButton(page, 'Play').click();

  await expectTime(page, 'Playhead', '0 min 31 sec');
});
