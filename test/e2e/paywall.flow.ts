import { expect, openScenario, test } from './helpers/fixtures';

test('a purchase from the Video toggle leads to a saved video clip', async ({ page }) => {
  await openScenario(page, 'empty');
  await page.getByRole('tab', { name: 'Video' }).click();
  await page.getByRole('button', { name: 'Unlock for $9.99' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'I’ll Ask First' }).click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('timer')).toHaveText(/00:(0[3-9]|[1-5]\d)/);

  await page.getByRole('button', { name: 'Save Clip' }).click();

  await expect(page.getByText('Clip saved')).toBeVisible();
  const clips = await page.evaluate(() => window.previewSession.runtime.clips.listClips());
  expect(clips).toMatchObject([{ type: 'video' }]);
});
