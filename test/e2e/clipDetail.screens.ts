import { SAMPLE_CLIP_IDS } from '../../dev/samples/sampleClipData';

import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';

const BRIDGE_PATH = `/clip/${SAMPLE_CLIP_IDS.bridge}`;

test('details', async ({ page }) => {
  await openScenario(page, 'library', `/clip/${SAMPLE_CLIP_IDS.tourPlanning}?startMs=14000`);
  await expect(page.getByText('Merch table')).toBeVisible();
  await captureScreen(page, 'clip-details', { hasSizeVariants: true });
});

test('video', async ({ page }) => {
  await openScenario(page, 'premium', `/clip/${SAMPLE_CLIP_IDS.backhandDrill}?startMs=8000`);
  await expect(page.getByText('Late swing')).toBeVisible();
  await captureScreen(page, 'clip-video', { hasSizeVariants: true });
});

test('A-B loop', async ({ page }) => {
  await openScenario(page, 'premium', BRIDGE_PATH);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await page.getByText('Build starts').click();
  await page.getByRole('button', { name: /Set A/ }).click();
  await page.getByText('Best pass').click();
  await page.getByRole('button', { name: /Set B/ }).click();
  await page.getByRole('button', { name: 'Back 10 seconds' }).click();
  await page.getByRole('button', { name: /Playback speed/ }).click();
  await captureScreen(page, 'clip-speed');
  await page.getByRole('radio', { name: '0.75×' }).click();
  await captureScreen(page, 'clip-loop', { hasSizeVariants: true });
});

test('edited copy', async ({ page }) => {
  await openScenario(page, 'edited-clip', '/clip/sample-edited');
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen(page, 'clip-menu');
  await page.getByRole('button', { name: 'Rename', exact: true }).click();
  await captureScreen(page, 'clip-rename');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'clip-edited', { hasSizeVariants: true });
});

test('playback during a recording', async ({ page }) => {
  await openScenario(page, 'library', BRIDGE_PATH);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  const result = await page.evaluate(() =>
    window.previewSession.runtime?.commands.startCapture('screen'),
  );
  expect(result).toEqual({ status: 'started' });
  await expect(page.getByText(/being recorded too/)).toBeVisible();
  await captureScreen(page, 'clip-speaker-hint');
});

test('many tags and markers', async ({ page }) => {
  await openScenario(page, 'library-edge-cases', BRIDGE_PATH);
  await page.getByRole('button', { name: 'Add a tag' }).click();
  await captureScreen(page, 'tag-picker-many');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'clip-edge-cases', { hasSizeVariants: true });
});

test('damaged file', async ({ page }) => {
  await openScenario(page, 'damaged-file', BRIDGE_PATH);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByText(/Couldn’t play this/)).toBeVisible();
  await captureScreen(page, 'clip-damaged-file');
});

test('missing file', async ({ page }) => {
  await openScenario(page, 'missing-file', BRIDGE_PATH);
  await expect(page.getByText(/file is missing, so/)).toBeVisible();
  await captureScreen(page, 'clip-missing-file');
});

test('unknown clip', async ({ page }) => {
  await openScenario(page, 'empty', '/clip/unknown');
  await expect(page.getByText('Clip not found')).toBeVisible();
  await captureScreen(page, 'clip-not-found');
});
