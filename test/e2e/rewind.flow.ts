import { expect, openScenario, test } from './helpers/fixtures';
import { dragHandle, getButton, getSlider, tapTimeline } from './helpers/timeline';

// The timeline opens on the last four minutes, with the last minute selected.
test.beforeEach(({ page }) => openScenario(page, 'recording', '/rewind'));

test('a dragged selection is saved while the recording continues', async ({ page }) => {
  await dragHandle(page, 'Selection start', -90 / 240);
  await dragHandle(page, 'Selection end', -60 / 240);
  await expect(page.getByRole('timer', { name: /^Selection/ })).toHaveText('01:30');

  await getButton(page, 'Save Selection').click();

  await expect(page).not.toHaveURL(/rewind/);
  const readResult = () =>
    page.evaluate(async () => {
      const { runtime } = window.previewSession;
      const [clip] = (await runtime?.clips.listClips()) ?? [];
      const state = runtime?.recording.sessionStore.getState().state;
      return { durationSec: Math.round(clip.durationMs / 1000), state };
    });
  await expect.poll(readResult).toEqual({ durationSec: 90, state: 'recording' });
});

test('the buffer plays from a tapped position', async ({ page }) => {
  await tapTimeline(page, 0.25);
  const playhead = getSlider(page, 'Playhead');
  const tappedTime = (await playhead.getAttribute('aria-valuetext')) ?? '';

  await getButton(page, 'Play').click();

  await expect(playhead).not.toHaveAttribute('aria-valuetext', tappedTime);
  await expect(playhead).toHaveAttribute('aria-valuenow', /^(29|3\d)$/);
  await expect(page.getByText('Still recording')).toBeVisible();
});
