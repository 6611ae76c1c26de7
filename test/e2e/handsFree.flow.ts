import type { Page } from '@playwright/test';

import { DESKTOP } from './helpers/emulateDevice';
import { expect, openScenario, test } from './helpers/fixtures';

test.use({ device: DESKTOP });

async function openPanel(page: Page) {
  await openScenario(page, 'empty');
  const panel = page.getByRole('complementary', { name: 'Hands-free controls' });
  return {
    app: page.getByRole('main'),
    panel,
    pressButton: (name: string) => panel.getByRole('button', { name, exact: true }).click(),
    expectReply: (text: string) => expect(panel.getByRole('status')).toContainText(text),
  };
}

test('a save while idle answers "Not recording"', async ({ page }) => {
  const { pressButton, expectReply } = await openPanel(page);

  await pressButton('Save');

  await expectReply('Not recording');
});

test('a voice save shows a toast, and recording resumes', async ({ page }) => {
  const { app, panel, pressButton, expectReply } = await openPanel(page);
  await pressButton('Start');
  await expectReply('Recording started');

  await pressButton('Save');

  await expectReply('Saved the last');
  await expect(app.getByText('Clip saved')).toBeVisible();
  await expect(panel.getByText('Recording', { exact: true })).toBeVisible();
});

test('a call shows on the lock screen, which resumes the recording', async ({ page }) => {
  const { panel, pressButton, expectReply } = await openPanel(page);
  await pressButton('Start');
  await expectReply('Recording started');

  await pressButton('Phone call');
  await expect(panel.getByText('Paused for a call')).toBeVisible();
  await pressButton('Resume');

  await expectReply('Recording resumed');
});
