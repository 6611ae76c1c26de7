import type { Page } from '@playwright/test';

import { captureScreen } from './helpers/captureScreen';
import { expect, openScenario, test } from './helpers/fixtures';

const TOUR_CLIP = '/clip/sample-tour-planning';
const STUDIO_CLIP = '/clip/sample-studio-idea';
const STALLED_MS = 600_000;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('transcript', async ({ page }) => {
  await openScenario(page, 'library', `${TOUR_CLIP}?tab=transcript&startMs=16000`);
  await expect(page.getByText(/the budget for the van/)).toBeVisible();
  await captureScreen(page, 'transcript-done', { hasSizeVariants: true });
});

test('transcript share menu', async ({ page }) => {
  await openScenario(page, 'library', `${TOUR_CLIP}?tab=transcript`);
  await pressButton(page, 'Share transcript');
  await captureScreen(page, 'transcript-share');
});

test('no transcript', async ({ page }) => {
  await openScenario(page, 'library', `${STUDIO_CLIP}?tab=transcript`);
  await pressButton(page, 'Spoken language, English (US)');
  await captureScreen(page, 'transcript-language-menu');
  await page.getByRole('radio', { name: 'English (US)' }).click();
  await captureScreen(page, 'transcript-none', { hasSizeVariants: true });
});

for (const [name, scenario] of [
  ['transcript-pending', 'library'],
  ['transcript-downloading', 'language-download'],
]) {
  test(name, async ({ page }) => {
    await openScenario(page, scenario, `${STUDIO_CLIP}?tab=transcript`);
    await page.evaluate((durationMs) => {
      window.previewSession.services.transcriber.stepDurationMs = durationMs;
    }, STALLED_MS);
    await pressButton(page, 'Transcribe');
    await captureScreen(page, name);
  });
}

for (const [name, scenario, clipPath, title] of [
  ['transcript-no-speech', 'library', '/clip/sample-bridge', 'No speech found'],
  ['transcript-failed', 'transcription-failure', STUDIO_CLIP, 'Couldn’t transcribe this clip'],
  ['transcript-unsupported', 'language-unsupported', STUDIO_CLIP, 'Can’t transcribe this clip'],
]) {
  test(name, async ({ page }) => {
    await openScenario(page, scenario, `${clipPath}?tab=transcript`);
    await pressButton(page, 'Transcribe');
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, name);
  });
}

for (const [name, scenario, path, expectedText] of [
  [
    'transcript-denied',
    'speech-denied',
    `${STUDIO_CLIP}?tab=transcript`,
    'Speech recognition is off',
  ],
  ['assistant-locked', 'library', `${STUDIO_CLIP}?tab=assistant`, 'See Premium'],
  ['assistant-empty', 'premium', `${STUDIO_CLIP}?tab=assistant`, 'Suggest title'],
  ['settings-language', 'library', '/settings/language', 'French (Canada)'],
]) {
  test(name, async ({ page }) => {
    await openScenario(page, scenario, path);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('settings without a device model', async ({ page }) => {
  await openScenario(page, 'assistant-unavailable', '/settings');
  await page.getByText('Transcripts and assistant').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'settings-no-assistant');
});

test('assistant results', async ({ page }) => {
  await openScenario(page, 'premium', `${TOUR_CLIP}?tab=assistant`);
  await expect(page.getByText('Announce on Friday')).toBeVisible();
  await captureScreen(page, 'assistant-results', { hasSizeVariants: true });
});

test('assistant in the cloud', async ({ page }) => {
  await openScenario(page, 'assistant-cloud', `${TOUR_CLIP}?tab=assistant`);
  await pressButton(page, 'Suggest title');
  await expect(page.getByText('Suggested title · made in the cloud')).toBeVisible();
  await captureScreen(page, 'assistant-title');
  await page.evaluate((durationMs) => {
    window.previewSession.services.cloudAssistant.delayMs = durationMs;
  }, STALLED_MS);
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Summarize');
  await captureScreen(page, 'assistant-working');
});

test('assistant offline', async ({ page }) => {
  await openScenario(page, 'assistant-offline', `${STUDIO_CLIP}?tab=assistant`);
  await pressButton(page, 'Summarize');
  await captureScreen(page, 'assistant-offline');
});
