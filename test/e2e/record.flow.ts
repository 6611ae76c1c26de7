import type { Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { encodeWav } from '../../dev/fakes/media/wav';

import { createLaunchOptions } from './helpers/createLaunchOptions';
import { expect, openScenario, test } from './helpers/fixtures';

// The microphone plays a rising sweep, so a frequency identifies the time of its recording.
const SWEEP_PATH = resolve('build/microphone-sweep.wav');
const SAMPLE_RATE = 48_000;
const START_HZ = 300;
const HZ_PER_SECOND = 20;

test.use({
  launchOptions: createLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${SWEEP_PATH}`,
  ]),
});
test.describe.configure({ mode: 'default' });

test.beforeAll(() => {
  const samples = Int16Array.from({ length: 120 * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    return 12_000 * Math.sin(2 * Math.PI * seconds * (START_HZ + (HZ_PER_SECOND * seconds) / 2));
  });
  mkdirSync(dirname(SWEEP_PATH), { recursive: true });
  writeFileSync(SWEEP_PATH, encodeWav({ samples, sampleRate: SAMPLE_RATE, channelCount: 1 }));
});

/** Resolves, once playback advances, with the sweep times of the audio's first and last seconds. */
async function observePlayback(page: Page) {
  const crossingCounts = await page.evaluate(async (sampleRate) => {
    const element = await new Promise<HTMLMediaElement>((resolveElement) => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        this.addEventListener('timeupdate', () => {
          if (this.currentTime > 0.5 && !this.muted && this.volume > 0) resolveElement(this);
        });
        return play.call(this);
      };
    });
    const bytes = await (await fetch(element.currentSrc)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(bytes);
    const samples = audio.getChannelData(0);
    return [samples.subarray(0, sampleRate), samples.subarray(-sampleRate)].map(
      (second) => second.filter((sample, index) => sample >= 0 && second[index - 1] < 0).length,
    );
  }, SAMPLE_RATE);
  return crossingCounts.map((frequencyHz) => (frequencyHz - START_HZ) / HZ_PER_SECOND);
}

async function waitUntilBuffered(page: Page, minimumSec: number) {
  const getBufferedSec = async () => Number((await page.getByRole('timer').innerText()).slice(-2));
  await expect.poll(getBufferedSec, { timeout: 60_000 }).toBeGreaterThanOrEqual(minimumSec);
}

test('a new user hears the last 15 seconds while the recording continues', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'I’ll Ask First' }).click();
  for (const title of ['Microphone', 'Camera', 'Speech recognition']) {
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await page.getByRole('radio', { name: '15 seconds' }).click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await waitUntilBuffered(page, 21);

  await page.getByRole('button', { name: 'Save Clip' }).click();
  await page.getByRole('button', { name: 'View' }).click();
  const playback = observePlayback(page);
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  const [firstSecondTime, lastSecondTime] = await playback;
  expect(firstSecondTime).toBeGreaterThan(5);
  expect(lastSecondTime - firstSecondTime).toBeGreaterThan(12);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
});

test('a reload recovers the buffer without starting the microphone', async ({ page }) => {
  await openScenario(page, 'empty');
  await page.getByRole('button', { name: 'Start recording' }).click();
  await waitUntilBuffered(page, 3);

  await page.reload();

  await expect(page.getByText('Your recording was recovered')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save Clip' })).toBeEnabled();
});
