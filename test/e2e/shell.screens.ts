import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';

test('unknown link', async ({ page }) => {
  await openScenario(page, 'empty', '/no-such-page');
  await expect(page.getByRole('button', { name: 'Go to Record' })).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('start-up failure', async ({ page }) => {
  await openScenario(page, 'start-failure');
  await expect(page.getByText('Aftertake couldn’t start')).toBeVisible();
  await captureScreen(page, 'start-failure');
});
