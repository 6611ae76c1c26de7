import { readFileSync } from 'node:fs';

import { expect, openScenario, test } from './helpers/fixtures';
import { chooseFiles, getClipRow, swipeLeft } from './helpers/libraryActions';

test('a search opens the clip at the spoken moment', async ({ page }) => {
  await openScenario(page, 'library', '/library');

  await page.getByRole('searchbox').fill('BUDGET');
  await expect(page.getByText('2 clips')).toBeVisible();
  await getClipRow(page, 'Spring tour planning').click();

  await expect(page).toHaveURL(/\/clip\/sample-tour-planning\?startMs=15\d{3}&tab=transcript/);
});

test('a sample clip plays in its row', async ({ page }) => {
  await openScenario(page, 'library', '/library');

  await page.getByRole('button', { name: 'Play Spring tour planning' }).click();

  await expect(page.getByText(/^0:0[1-9]$/)).toBeVisible();
});

test('a row that expands behind the tab bar scrolls into view', async ({ page }) => {
  await openScenario(page, 'library', '/library');

  await page.getByRole('button', { name: 'Play Chorus harmony' }).click();

  const tabBar = (await page.getByRole('tablist').boundingBox())!;
  await expect(async () => {
    const { y, height } = (await page.getByLabel('Forward 10 seconds').boundingBox())!;
    expect(y + height).toBeLessThan(tabBar.y);
  }).toPass({ timeout: 10_000 });
});

test('a swipe deletes a clip after confirmation', async ({ page }) => {
  await openScenario(page, 'library', '/library');

  await swipeLeft(page, getClipRow(page, 'Spring tour planning'));
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(getClipRow(page, 'Bridge, second try')).toBeVisible();
  await expect(getClipRow(page, 'Spring tour planning')).toBeHidden();
});

test('a row opens again after a cancelled swipe', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  const row = getClipRow(page, 'Spring tour planning');

  await swipeLeft(page, row);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await row.click();

  await expect(page).toHaveURL(/\/clip\/sample-tour-planning/);
});

test('scrolling loads every page', async ({ page }) => {
  await openScenario(page, 'large-library', '/library');
  await getClipRow(page, 'Take 120').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getClipRow(page, 'Take 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('a new tag on selected clips becomes a filter', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await getClipRow(page, 'Backhand drill', 'checkbox').click();

  await page.getByRole('button', { name: 'Tag', exact: true }).click();
  await page.getByRole('button', { name: 'New Tag' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Coach');
  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await page.getByRole('checkbox', { name: 'Tag: Coach' }).click();

  await expect(getClipRow(page, 'Bridge, second try', 'checkbox')).toBeHidden();
  await expect(getClipRow(page, 'Backhand drill', 'checkbox')).toContainText('Coach');
});

test('an imported MP3 is listed, also after a reload', async ({ page }) => {
  await openScenario(page, 'empty', '/library');

  await chooseFiles(page.getByRole('button', { name: 'Import', exact: true }), {
    'Intro #2.MP3': readFileSync('dev/samples/speech/podcastOpening.mp3'),
    'Notes.mp3': Buffer.from('Not audio'),
  });
  await expect(page.getByText('Unsupported file')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getClipRow(page, 'Intro #2')).toContainText('0:12');
  await page.goto('/library');

  await expect(page.getByRole('button', { name: 'Play Intro #2' })).toBeVisible();
});
