import { emulateDevice, PHONE, TABLET } from './helpers/emulateDevice';
import { expect, openScenario, test } from './helpers/fixtures';

const STUDIO_CLIP = '/clip/sample-studio-idea';

test('a new transcript survives a reload and is found by search', async ({ page }) => {
  await openScenario(page, 'library', `${STUDIO_CLIP}?tab=transcript`);
  await page.getByRole('button', { name: 'Transcribe', exact: true }).click();
  await expect(page.getByText(/ask Priya/)).toBeVisible();

  await page.goto('/library');
  await page.getByRole('searchbox').fill('priya');

  await expect(page.getByText('Studio budget idea')).toBeVisible();
  await expect(page.getByText('Spring tour planning')).toBeHidden();
});

test('a two-hour transcript opens at a position and follows playback', async ({ page }) => {
  await openScenario(
    page,
    'long-transcript',
    '/clip/long-transcript?tab=transcript&startMs=6000000',
  );
  const firstSegment = page.getByRole('button', { name: /^1:40:00, / });
  await expect(firstSegment).toBeInViewport();
  await firstSegment.click();

  for (let skipIndex = 0; skipIndex < 4; skipIndex++) {
    await page.getByRole('button', { name: 'Forward 10 seconds' }).click();
  }

  await expect(page.getByRole('button', { name: /^1:40:44, / })).toBeInViewport();
});

test('the assistant transcribes first, and keeps a ticked item on a second run', async ({
  page,
}) => {
  await openScenario(page, 'premium', `${STUDIO_CLIP}?tab=assistant`);
  const runButton = page.getByRole('button', { name: 'Action items' });
  const bookRoom = page.getByRole('checkbox', { name: 'Book the room before March' });
  await runButton.click();
  await expect(page.getByText('Transcribing first')).toBeVisible();
  await bookRoom.click();

  await runButton.click();
  await expect(runButton).toBeDisabled();
  await expect(runButton).toBeEnabled();

  await expect(bookRoom).toBeChecked();
});

test('the current segment stays in view when the window shrinks', async ({ page }) => {
  await emulateDevice(page, TABLET);
  await openScenario(page, 'library', '/clip/sample-tour-planning?tab=transcript&startMs=45000');
  const lastSegment = page.getByText(/hold the announcement/);
  await expect(lastSegment).toBeInViewport();

  await emulateDevice(page, PHONE);

  await expect(lastSegment).toBeInViewport();
});
