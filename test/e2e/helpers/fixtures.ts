import { test as baseTest, expect, type Page } from '@playwright/test';

import type { PreviewSession } from '../../../dev/preview/startPreview';

import { emulateDevice, PHONE } from './emulateDevice';

declare global {
  interface Window {
    previewReady: Promise<void>;
    /** `runtime` is null only in the `start-failure` scenario. */
    previewSession: PreviewSession & { runtime: object };
  }
}

/** Fails a test whose page logs an error or a warning, or throws. */
export const test = baseTest.extend<{ device: typeof PHONE }>({
  device: [PHONE, { option: true }],
  page: async ({ page, device }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await emulateDevice(page, device);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

export async function openScenario(page: Page, scenario: string, path = '/'): Promise<void> {
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}`);
  await page.evaluate(() => window.previewReady);
}
