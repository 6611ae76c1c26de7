import type { Page } from '@playwright/test';

import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';
import {
  dragBy,
  dragHandle,
  getButton,
  getSlider,
  selectTool,
  tapTimeline,
} from './helpers/timeline';

const AUDIO_PATH = '/editor/sample-bridge';

async function openEditedClip(page: Page, scenario = 'editor'): Promise<void> {
  await openScenario(page, scenario, AUDIO_PATH);
  await dragHandle(page, 'Trim start', 8 / 60);
  await dragHandle(page, 'Trim end', -9 / 60);
  await selectTool(page, 'Cut');
  await getButton(page, 'Add cut').click();
  await tapTimeline(page, 20.92 / 60);
}

test('trim', async ({ page }) => {
  await openEditedClip(page);
  await selectTool(page, 'Trim');
  await captureScreen(page, 'editor-trim', { hasSizeVariants: true });
});

test('cut', async ({ page }) => {
  await openEditedClip(page);
  await getButton(page, 'Add cut').click();
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'editor-cut', { hasSizeVariants: true });
});

test('effects', async ({ page }) => {
  await openEditedClip(page);
  await selectTool(page, 'Fade');
  await dragHandle(page, 'End of fade in', 5 / 60);
  await dragBy(getSlider(page, 'Fade out'), 40);
  await captureScreen(page, 'editor-fade');
  await selectTool(page, 'Volume');
  await dragBy(getSlider(page, 'Volume'), 50);
  await captureScreen(page, 'editor-volume');
  await selectTool(page, 'Speed');
  await captureScreen(page, 'editor-speed');
  await selectTool(page, 'Clean Up');
  await page.getByRole('switch', { name: 'Clean up audio' }).click();
  await captureScreen(page, 'editor-cleanup');
});

test('join', async ({ page }) => {
  await openScenario(page, 'editor', AUDIO_PATH);
  await selectTool(page, 'Join');
  await getButton(page, 'Add clips').click();
  await page.getByRole('checkbox', { name: 'Chorus harmony' }).click();
  await page.getByRole('checkbox', { name: 'Backhand drill' }).click();
  await captureScreen(page, 'editor-picker');
  await getButton(page, 'Add 2').click();
  await captureScreen(page, 'editor-join', { hasSizeVariants: true });
});

test('video', async ({ page }) => {
  await openScenario(page, 'editor', '/editor/sample-backhand-drill');
  await dragHandle(page, 'Trim start', 0.2);
  await selectTool(page, 'Extract');
  await captureScreen(page, 'editor-extract');
  await selectTool(page, 'Trim');
  await captureScreen(page, 'editor-video', { hasSizeVariants: true });
});

test('validation', async ({ page }) => {
  await openEditedClip(page);
  await selectTool(page, 'Trim');
  await dragHandle(page, 'Trim end', -18 / 60);
  await captureScreen(page, 'editor-invalid', { hasSizeVariants: true });
});

test('discarding', async ({ page }) => {
  await openEditedClip(page);
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'editor-discard');
});

test('exporting', async ({ page }) => {
  await openEditedClip(page, 'editor-slow-export');
  await getButton(page, 'Export copy').click();
  await captureScreen(page, 'editor-exporting');
});

test('failed export', async ({ page }) => {
  await openEditedClip(page, 'editor-failed-export');
  await getButton(page, 'Export copy').click();
  await expect(page.getByText('Couldn’t export the copy')).toBeVisible();
  await captureScreen(page, 'editor-failed');
});

for (const [name, scenario, expectedTitle] of [
  ['locked', 'library', 'The Editor is part of Premium'],
  ['missing-file', 'editor-missing-file', 'The recording is missing'],
  ['missing-clip', 'empty', 'Clip not found'],
]) {
  test(name, async ({ page }) => {
    await openScenario(page, scenario, AUDIO_PATH);
    await expect(page.getByText(expectedTitle)).toBeVisible();
    await captureScreen(page, `editor-${name}`);
  });
}
