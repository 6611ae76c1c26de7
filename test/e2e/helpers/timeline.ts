import type { Locator, Page } from '@playwright/test';

import { TIMELINE_INSET } from '../../../src/components/timeline/viewport';

async function getBox(locator: Locator) {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`Expected a visible element: locator=${String(locator)}`);
  return box;
}

export function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function selectTool(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Drags with the mouse from the center of `locator`. */
export async function dragBy(locator: Locator, distanceX: number, distanceY = 0): Promise<void> {
  const { mouse } = locator.page();
  const { x, y, width, height } = await getBox(locator);
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 12 });
  await mouse.up();
}

/** Drags a handle by `fraction` of the visible time. */
export async function dragHandle(page: Page, name: string, fraction: number): Promise<void> {
  const { width } = await getBox(page.getByTestId('timeline'));
  await dragBy(getSlider(page, name), fraction * (width - 2 * TIMELINE_INSET));
}

/** Taps the timeline at `fraction` of the visible time. */
export async function tapTimeline(page: Page, fraction: number): Promise<void> {
  const { x, y, width, height } = await getBox(page.getByTestId('timeline'));
  const offsetX = TIMELINE_INSET + fraction * (width - 2 * TIMELINE_INSET);
  await page.mouse.click(x + offsetX, y + height / 2);
}
