import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';

test('Onboarding: consent', async ({ page }) => {
  await openScenario(page, 'first-launch');
  await expect(page.getByText('Ask before you record')).toBeVisible();
  await captureScreen(page, 'onboarding-consent', { hasSizeVariants: true });
});

test('Onboarding: permissions', async ({ page }) => {
  await openScenario(page, 'first-launch');
  await page.getByRole('button', { name: 'I’ll Ask First' }).click();
  await captureScreen(page, 'onboarding-microphone');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'onboarding-camera');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Speech recognition' })).toBeVisible();
  await page.evaluate(() => {
    window.previewSession.services.permissionService.promptAnswer = 'denied';
  });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen(page, 'onboarding-speech-denied', { hasSizeVariants: true });
});
