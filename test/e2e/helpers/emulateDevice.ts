import type { Page } from '@playwright/test';

export const PHONE = { width: 390, height: 844, insets: { top: 50, bottom: 24 } };
export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
export const TABLET = { width: 820, height: 1180, insets: { top: 24, bottom: 20 } };
export const DESKTOP = { width: 1200, height: 900, insets: { top: 0, bottom: 0 } };

export async function emulateDevice(
  page: Page,
  { insets, ...viewport }: typeof PHONE,
): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
