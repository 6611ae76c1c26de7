import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';

test('Settings, while recording', async ({ page }) => {
  await openScenario(page, 'recording', '/settings');
  await expect(page.getByText('Default clip length')).toBeVisible();
  await captureScreen(page, 'settings', { hasSizeVariants: true });
});

test('Settings: storage and Premium', async ({ page }) => {
  await openScenario(page, 'library', '/settings');
  await page.getByText('Version').evaluate((row) => row.scrollIntoView());
  await captureScreen(page, 'settings-end');
});

test('Settings: default length', async ({ page }) => {
  await openScenario(page, 'empty', '/settings');
  await page.getByRole('button', { name: 'Default clip length' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'settings-default-length');
});

test('Settings: privacy', async ({ page }) => {
  await openScenario(page, 'empty', '/settings/privacy');
  await expect(page.getByText('Your recordings')).toBeVisible();
  await captureScreen(page, 'settings-privacy');
});
