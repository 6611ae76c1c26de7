import type { Locator, Page } from '@playwright/test';

/** Matches the row, whose label starts with the title, and not its play button. */
export function getClipRow(
  page: Page,
  title: string,
  role: 'button' | 'checkbox' = 'button',
): Locator {
  return page.getByRole(role, { name: new RegExp(`^${title},`) });
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width * 0.7, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.2, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Presses `button`, and answers the file chooser that it opens with content by file name. */
export async function chooseFiles(
  button: Locator,
  files: Record<string, Uint8Array>,
): Promise<void> {
  const chooserPromise = button.page().waitForEvent('filechooser');
  await button.click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: 'audio/mpeg',
      buffer: Buffer.from(bytes),
    })),
  );
}
