import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';
import { dragHandle, getButton, tapTimeline } from './helpers/timeline';

test('selection', async ({ page }) => {
  await openScenario(page, 'recording', '/rewind');
  await dragHandle(page, 'Selection start', -0.35);
  await dragHandle(page, 'Selection end', -0.25);
  await tapTimeline(page, 0.55);
  await captureScreen(page, 'rewind', { hasSizeVariants: true });
});

test('video', async ({ page }) => {
  await openScenario(page, 'video', '/rewind');
  await captureScreen(page, 'rewind-video', { hasSizeVariants: true });
});

test('over the free limit, while playing', async ({ page }) => {
  await openScenario(page, 'rewind-free', '/rewind');
  await getButton(page, 'Zoom out').click();
  await tapTimeline(page, 0.03);
  await getButton(page, 'Start Here').click();
  await getButton(page, 'Play').click();
  await expect(getButton(page, 'Save Selection, Premium')).toBeVisible();
  await captureScreen(page, 'rewind-limit', { hasSizeVariants: true });
});

for (const [name, scenario] of [
  ['short', 'rewind-short'],
  ['empty', 'empty'],
]) {
  test(name, async ({ page }) => {
    await openScenario(page, scenario, '/rewind');
    await captureScreen(page, `rewind-${name}`);
  });
}
