import type { Locator, Page } from '@playwright/test';

import { emulateDevice, SMALL_PHONE } from './helpers/emulateDevice';
import { expect, openScenario, test } from './helpers/fixtures';

async function moveToCenter(target: Locator) {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('moveToCenter requires a visible target');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function showSavedToast(page: Page): Promise<void> {
  await openScenario(page, 'recording');
  await page.getByRole('button', { name: 'Save Clip' }).click();
  await expect(page.getByText('Clip saved')).toBeInViewport();
}

test('a double tap leaves the menu that it opened', async ({ page }) => {
  await openScenario(page, 'empty', '/settings');

  await page.getByRole('button', { name: 'Audio quality' }).dblclick();

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a tap dismisses a toast', async ({ page }) => {
  await showSavedToast(page);

  await page.getByText('Clip saved').click();

  // Well before the toast's own timeout of 6 seconds.
  await expect(page.getByRole('button', { name: 'View' })).toBeHidden({ timeout: 3000 });
});

test('a toast’s action accepts a tap that slides', async ({ page }) => {
  await showSavedToast(page);
  const { x, y } = await moveToCenter(page.getByRole('button', { name: 'View' }));

  await page.mouse.down();
  await page.mouse.move(x + 6, y + 6, { steps: 2 });
  await page.mouse.up();

  await expect(page).toHaveURL(/\/clip\//);
});

test('the single row of lengths opens at the selected one', async ({ page }) => {
  await openScenario(page, 'premium');
  await page.getByRole('radio', { name: '15 minutes' }).click();

  await emulateDevice(page, SMALL_PHONE);

  await expect(page.getByRole('radio', { name: '15 minutes' })).toBeInViewport({ ratio: 1 });
});

test('the field of a dialog needs no tap', async ({ page }) => {
  await openScenario(page, 'empty');

  await page.getByRole('radio', { name: 'Custom' }).click();

  await expect(page.getByRole('textbox')).toBeFocused();
});
