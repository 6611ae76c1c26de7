import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { emulateDevice, PHONE, SMALL_PHONE, TABLET } from './emulateDevice';
import { expect } from './fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_TIMEOUT_MS = 350;

type CaptureOptions = {
  /** Also captures `NAME-small`, `NAME-tablet` and `NAME-large-text`. Call it last in a test. */
  hasSizeVariants?: boolean;
};

/** Writes `NAME-light.png` and `NAME-dark.png`, and scans both for accessibility violations. */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  async function writeScreenshot(variant: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${variant}.png` });
  }

  // The app misses a change of the color scheme that comes before its first render.
  await page.getByRole('button').first().waitFor();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(colorScheme);
    expect.soft(await findViolations(page), `${name}-${colorScheme}`).toEqual([]);
  }
  if (!options.hasSizeVariants) return;

  await emulateDevice(page, SMALL_PHONE);
  await writeScreenshot('small');
  await emulateDevice(page, TABLET);
  await writeScreenshot('tablet');
  await emulateDevice(page, PHONE);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.evaluate(scaleText, 2);
  await writeScreenshot('large-text');
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Covered routes are hidden from screen readers; only a desktop's Tab key can reach them.
    .disableRules(['aria-hidden-focus'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

type Fiber = { memoizedProps?: { maxFontSizeMultiplier?: number }; return: Fiber | null };

/** Runs in the page. A browser has no system text size, so this applies one as a phone does. */
function scaleText(scale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
  const changes = elements.map((element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = Reflect.get(element, fiberKey ?? '') as Fiber | null;
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const factor = Math.min(scale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? scale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, factor, fontSize, lineHeight };
  });
  for (const { element, factor, fontSize, lineHeight } of changes) {
    const isIcon = getComputedStyle(element).fontFamily.includes('MaterialSymbols');
    if (isIcon) continue;
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}
