import { createFakeAudio, createFakeVideo } from '../../dev/fakes/media/fakeMediaFiles';

import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';
import { chooseFiles, getClipRow, swipeLeft } from './helpers/libraryActions';

const IMPORT_FILES = {
  'Lesson 12 – scales.wav': createFakeAudio({ durationMs: 95_000 }),
  'IMG_4021.MOV': createFakeVideo({ durationMs: 20_000 }),
  'Setlist for the spring tour, final version with encores.mp3': new Uint8Array(2000),
};

test('library with a playing clip', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  await page.getByRole('button', { name: 'Play Bridge, second try' }).click();
  await page.getByRole('slider').click({ position: { x: 130, y: 30 } });
  await captureScreen(page, 'library', { hasSizeVariants: true });
});

test('library with a playing video', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  await page.getByRole('button', { name: 'Play Backhand drill' }).click();
  await captureScreen(page, 'library-video');
});

test('select mode during a recording', async ({ page }) => {
  await openScenario(page, 'recording', '/library');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await captureScreen(page, 'library-select-recording', { hasSizeVariants: true });
});

test('filters without a match', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  await page.getByRole('checkbox', { name: 'Favorites' }).click();
  await page.getByRole('checkbox', { name: 'Video' }).click();
  await expect(page.getByText('No matching clips')).toBeVisible();
  await captureScreen(page, 'library-no-matches');
});

test('search', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No results for')).toBeVisible();
  await captureScreen(page, 'library-no-results');
  await page.getByRole('searchbox').fill('budget');
  await expect(page.getByText('2 clips')).toBeVisible();
  await captureScreen(page, 'library-search', { hasSizeVariants: true });
});

test('empty library', async ({ page }) => {
  await openScenario(page, 'empty', '/library');
  await expect(page.getByText('No clips yet')).toBeVisible();
  await captureScreen(page, 'library-empty', { hasSizeVariants: true });
});

test('long title, many tags and a missing file', async ({ page }) => {
  await openScenario(page, 'library-edge-cases', '/library');
  await expect(page.getByText('File is missing')).toBeVisible();
  await captureScreen(page, 'library-edge-cases', { hasSizeVariants: true });
});

test('swipe to delete', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  await swipeLeft(page, getClipRow(page, 'Bridge, second try'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'library-delete');
});

test('select mode and tags', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await getClipRow(page, 'Spring tour planning', 'checkbox').click();
  await getClipRow(page, 'Chorus harmony', 'checkbox').click();
  await captureScreen(page, 'library-select');
  await page.getByRole('button', { name: 'Tag', exact: true }).click();
  await captureScreen(page, 'tag-picker');
  await page.getByRole('button', { name: 'Edit Band' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('ideas');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(page, 'tag-editor', { hasSizeVariants: true });
});

test('import in progress', async ({ page }) => {
  await openScenario(page, 'empty', '/import');
  await captureScreen(page, 'import-start');
  await page.evaluate(
    () => void window.previewSession.services.mediaEngine.pauseStage('decodeAudio'),
  );
  await chooseFiles(page.getByRole('button', { name: 'Choose Files' }), IMPORT_FILES);
  await captureScreen(page, 'import-progress');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('No clips yet')).toBeVisible();
  await captureScreen(page, 'library-importing');
});

test('import results', async ({ page }) => {
  await openScenario(page, 'library', '/library');
  await chooseFiles(page.getByRole('button', { name: 'Import files' }), IMPORT_FILES);
  await expect(page.getByText('2 clips imported')).toBeVisible();
  await captureScreen(page, 'import-results', { hasSizeVariants: true });
});
