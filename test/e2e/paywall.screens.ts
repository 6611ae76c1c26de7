import type { Page } from '@playwright/test';

import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';

const UNLOCK = 'Unlock for $9.99';

async function makeStoreUnresponsive(page: Page) {
  await page.evaluate(() => {
    window.previewSession.services.billing.behavior = 'unresponsive';
  });
}

const STATES = [
  { name: 'ready', scenario: 'empty', text: UNLOCK, hasSizeVariants: true },
  { name: 'unreachable', scenario: 'store-unreachable', text: 'Couldn’t reach the store' },
  { name: 'pending', scenario: 'purchase-pending', button: UNLOCK, text: 'Waiting for approval' },
  { name: 'purchased', scenario: 'empty', button: UNLOCK, text: 'Premium is yours' },
  { name: 'nothing-to-restore', scenario: 'empty', button: 'Restore', text: 'Nothing to restore' },
];

for (const { name, scenario, button, text, hasSizeVariants } of STATES) {
  test(`Paywall: ${name}`, async ({ page }) => {
    await openScenario(page, scenario, '/paywall?feature=video');
    if (button) await page.getByRole('button', { name: button }).click();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `paywall-${name}`, { hasSizeVariants });
  });
}

test('Paywall: loading', async ({ page }) => {
  await openScenario(page, 'empty');
  await makeStoreUnresponsive(page);
  await page.getByRole('tab', { name: 'Video' }).click();
  await expect(page.getByText('Getting the price')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
});

test('Paywall: purchasing', async ({ page }) => {
  await openScenario(page, 'empty', '/paywall');
  await expect(page.getByText(UNLOCK)).toBeVisible();
  await makeStoreUnresponsive(page);
  await page.getByRole('button', { name: UNLOCK }).click();
  await captureScreen(page, 'paywall-purchasing');
});

test('Paywall: restored', async ({ page }) => {
  await openScenario(page, 'empty', '/paywall');
  await page.evaluate(() => localStorage.setItem('ownsPremium', 'true'));
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Premium restored')).toBeVisible();
  await captureScreen(page, 'paywall-restored');
});
