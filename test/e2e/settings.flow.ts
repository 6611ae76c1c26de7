import { expect, openScenario, test } from './helpers/fixtures';

test('the default length survives a reload', async ({ page }) => {
  await openScenario(page, 'empty', '/settings');
  await page.getByRole('button', { name: 'Default clip length' }).click();
  await page.getByRole('radio', { name: '2 min' }).click();
  await expect(page.getByRole('button', { name: 'Default clip length 2 min' })).toBeVisible();

  await page.goto('/');

  await expect(page.getByRole('radio', { name: '2 minutes' })).toBeChecked();
});

test('the privacy page returns to Settings', async ({ page }) => {
  await openScenario(page, 'empty', '/settings');
  await page.getByRole('button', { name: 'Privacy' }).click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
