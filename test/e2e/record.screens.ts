import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';

const STATES = [
  { scenario: 'empty', name: 'idle', text: 'Record now, decide later', hasSizeVariants: true },
  { scenario: 'recording', text: 'Recording', hasSizeVariants: true },
  { scenario: 'saving', text: 'Recording · saving clip' },
  { scenario: 'interrupted', text: 'A call took the microphone', hasSizeVariants: true },
  { scenario: 'stopped', text: 'Anything worth keeping?' },
  { scenario: 'recovered', text: 'Your recording was recovered' },
  { scenario: 'microphone-denied', text: 'The microphone is off' },
  { scenario: 'low-storage', text: 'Storage is almost full' },
  { scenario: 'video', text: 'Keep the app open while filming', hasSizeVariants: true },
  { scenario: 'camera-denied', text: 'The camera is off', hasSizeVariants: true },
  { scenario: 'full-buffer', text: '−15:00' },
  { scenario: 'notifications-denied', text: 'Notifications are off', hasSizeVariants: true },
];

for (const { scenario, name = scenario, text, hasSizeVariants } of STATES) {
  test(`Record: ${name}`, async ({ page }) => {
    await openScenario(page, scenario);
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreen(page, `record-${name}`, { hasSizeVariants });
  });
}

test('Record: failed save', async ({ page }) => {
  await openScenario(page, 'failed-save');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('Nothing is lost')).not.toBeInViewport();
  await captureScreen(page, 'record-failed-save', { hasSizeVariants: true });
});

test('Record: clip saved', async ({ page }) => {
  await openScenario(page, 'recording');
  await page.getByRole('button', { name: 'Save Clip' }).click();
  await expect(page.getByText('Clip saved')).toBeVisible();
  await captureScreen(page, 'record-clip-saved');
});

test('Record: invalid custom length', async ({ page }) => {
  await openScenario(page, 'empty');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox').fill('1.5');
  await page.getByRole('button', { name: 'Set', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'record-custom-length', { hasSizeVariants: true });
});

test('Record: video interrupted', async ({ page }) => {
  await openScenario(page, 'video');
  await page.evaluate(() => window.previewSession.services.appLifecycle.setState('background'));
  await page.evaluate(() => window.previewSession.services.appLifecycle.setState('active'));
  await expect(page.getByText('Video paused when you left the app')).toBeVisible();
  await captureScreen(page, 'record-video-interrupted');
});

test('Record: video consent', async ({ page }) => {
  await openScenario(page, 'premium');
  await page.getByRole('tab', { name: 'Video' }).click();
  await expect(page.getByText('Ask before you film')).toBeVisible();
  await captureScreen(page, 'record-video-consent');
});

test('Record: discard', async ({ page }) => {
  await openScenario(page, 'stopped');
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'record-discard');
});

test('Record: stale buffer', async ({ page }) => {
  await openScenario(page, 'interrupted');
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await page.getByRole('button', { name: 'Resume recording' }).click();
  await expect(page.getByText('Keep your earlier recording?')).toBeVisible();
  await captureScreen(page, 'record-stale-buffer', { hasSizeVariants: true });
});

test('Record: failed video save', async ({ page }) => {
  await openScenario(page, 'video');
  await page.evaluate(() => {
    const { mediaEngine } = window.previewSession.services;
    mediaEngine.failNextCall('encodeAudio');
    mediaEngine.failNextCall('encodeAudio');
  });
  await page.getByRole('button', { name: 'Save Clip' }).click();
  await page.getByText('Nothing is lost').click();
  await expect(page.getByRole('button', { name: 'Save Anyway' })).toBeVisible();
  await captureScreen(page, 'record-video-failed-save', { hasSizeVariants: true });
});
