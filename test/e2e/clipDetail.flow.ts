import type { Page } from '@playwright/test';

import { SAMPLE_CLIP_IDS } from '../../dev/samples/sampleClipData';

import { expect, openScenario, test } from './helpers/fixtures';

const BRIDGE_PATH = `/clip/${SAMPLE_CLIP_IDS.bridge}`;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getWaveform(page: Page) {
  return page.getByRole('slider', { name: 'Playback position' });
}

async function getWaveformPoint(page: Page, fraction: number): Promise<[x: number, y: number]> {
  const box = await getWaveform(page).boundingBox();
  if (!box) throw new Error('The waveform has no bounding box');
  return [box.x + box.width * fraction, box.y + box.height / 2];
}

test('a clip plays to its end, and then from its start', async ({ page }) => {
  await openScenario(page, 'library', `${BRIDGE_PATH}?startMs=58500`);

  await getButton(page, 'Play').click();
  await expect(getWaveform(page)).toHaveAttribute('aria-valuetext', '1 minute of 1 minute');
  await getButton(page, 'Play').click();

  await expect(getWaveform(page)).toHaveAttribute('aria-valuetext', /^[1-9] seconds? of/);
});

test('a tap on the waveform seeks', async ({ page }) => {
  await openScenario(page, 'library', BRIDGE_PATH);

  await page.mouse.click(...(await getWaveformPoint(page, 0.51)));

  await expect(page.getByText('Add marker at 0:30')).toBeVisible();
});

test('a drag that leaves the waveform downward scrubs and keeps the sheet open', async ({
  page,
}) => {
  await openScenario(page, 'library', BRIDGE_PATH);
  const [endX, endY] = await getWaveformPoint(page, 0.76);

  await page.mouse.move(...(await getWaveformPoint(page, 0.1)));
  await page.mouse.down();
  await page.mouse.move(endX, endY + 300, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Add marker at 0:45')).toBeVisible();
});

test('an A-B loop returns to A and keeps playing', async ({ page }) => {
  await openScenario(page, 'library', `${BRIDGE_PATH}?startMs=10000`);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await page.getByRole('button', { name: /Set A/ }).click();
  await page.getByText('Build starts').click();
  await page.getByRole('button', { name: /Set B/ }).click();

  await getButton(page, 'Play').click();

  await page.getByText('Add marker at 0:13').waitFor();
  await page.getByText(/Add marker at 0:1[01]/).waitFor();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a title and notes typed just before closing are kept', async ({ page }) => {
  await openScenario(page, 'library', BRIDGE_PATH);

  await getButton(page, 'Bridge, second try, rename').click();
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Bridge, final');
  await page.getByRole('textbox', { name: 'Notes', exact: true }).fill('Slower next time');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByText('Bridge, final').click();

  await expect(page.getByRole('textbox', { name: 'Notes', exact: true })).toHaveValue(
    'Slower next time',
  );
});

test('a video opens in full screen and returns', async ({ page }) => {
  await openScenario(page, 'library', `/clip/${SAMPLE_CLIP_IDS.backhandDrill}`);

  await getButton(page, 'Full screen').click();
  await getButton(page, 'Exit full screen').click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a damaged file reports that it cannot be played', async ({ page }) => {
  await openScenario(page, 'damaged-file', BRIDGE_PATH);

  await getButton(page, 'Play').click();

  await expect(page.getByText(/Couldn’t play this/)).toBeVisible();
});
