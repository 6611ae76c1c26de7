import { waitFor } from '@testing-library/react-native';

import { decodeWav } from '../../../dev/fakes/media/fakeMediaFiles';
import { addTestClip } from '../../../test/helpers/addTestClip';
import { startTestRuntime } from '../../../test/helpers/startTestRuntime';
import { TEMPORARY_DIRECTORY } from '../../storage/paths';
import { createAudioPlan } from '../createRenderPlan';
import { createDefaultRecipe, type EditRecipe } from '../EditRecipe';
import { exportCopy } from '../exportCopy';
import { createTimeMap } from '../TimeMap';

import { PreviewPlayer, type PreviewState } from './PreviewPlayer';
import { PREVIEW_WINDOW_MS } from './previewWindows';

const LONG_CLIP_MS = 3 * PREVIEW_WINDOW_MS;

async function createPreview(durationMs: number, changes: Partial<EditRecipe> = {}) {
  const runtime = await startTestRuntime({ isPremium: true });
  const clip = await addTestClip(runtime, { durationMs });
  const recipe = { ...createDefaultRecipe(durationMs), ...changes };
  const preview = new PreviewPlayer(runtime);
  const setRecipe = (newRecipe: EditRecipe) =>
    preview.setContent({
      timeMap: createTimeMap(newRecipe, [clip]),
      createPlan: (outputRange) => createAudioPlan(newRecipe, [clip], outputRange),
    });
  setRecipe(recipe);
  const waitForStatus = (status: PreviewState['status']) =>
    waitFor(() => expect(preview.store.getState().status).toBe(status), { interval: 1 });
  const startPlaying = () => {
    preview.playPreview();
    return waitForStatus('playing');
  };
  const { services } = runtime;
  return { ...services, runtime, clip, recipe, preview, setRecipe, waitForStatus, startPlaying };
}

test('the preview plays the samples of the export', async () => {
  const changes = { trimStartMs: 500, volume: 1.5, speed: 1.25, fadeInMs: 400, fadeOutMs: 700 };
  const { runtime, fileStore, clip, recipe, getLatestPlayer, startPlaying } = await createPreview(
    3000,
    changes,
  );
  const copy = await exportCopy(runtime, clip.id, recipe);

  await startPlaying();

  expect(decodeWav(await fileStore.readBytes(getLatestPlayer().path))).toEqual(
    decodeWav(await fileStore.readBytes(copy.filePath)),
  );
});

test('the playhead passes over a cut', async () => {
  const cuts = [{ startMs: 1000, endMs: 3000 }];
  const { preview, getLatestPlayer, startPlaying } = await createPreview(5000, { cuts });
  await startPlaying();

  getLatestPlayer().reportPosition(1500);

  expect(preview.store.getState().positionMs).toBe(3500);
});

test('a long preview decodes only the window at the playhead before it starts', async () => {
  const { preview, mediaEngine, waitForStatus, fileStore, getLatestPlayer } =
    await createPreview(LONG_CLIP_MS);
  preview.seekPreview(130_000);

  preview.playPreview();
  await waitForStatus('playing');

  expect(mediaEngine.getStageRequests('decodeAudio')).toHaveLength(1);
  expect(await mediaEngine.probeFile(getLatestPlayer().path)).toMatchObject({ durationMs: 60_000 });
  expect(getLatestPlayer().positionMs).toBe(10_000);
  expect(fileStore.listDirectory(TEMPORARY_DIRECTORY)).toHaveLength(1);
});

test('playback continues into the next window', async () => {
  const { preview, players, getLatestPlayer, startPlaying } = await createPreview(LONG_CLIP_MS);
  await startPlaying();

  getLatestPlayer().reportEnd();

  await waitFor(() => expect(players[1].isPlaying).toBe(true));
  expect(preview.store.getState()).toMatchObject({ status: 'playing', positionMs: 60_000 });
});

test('play restarts after the end', async () => {
  const { preview, getLatestPlayer, startPlaying } = await createPreview(3000, {
    trimStartMs: 500,
  });
  await startPlaying();
  getLatestPlayer().reportEnd();

  preview.playPreview();

  expect(preview.store.getState()).toMatchObject({ status: 'playing', positionMs: 500 });
});

test('a scrub is silent, and playback resumes at its end', async () => {
  const { preview, getLatestPlayer, startPlaying } = await createPreview(3000);
  await startPlaying();

  preview.scrubPreview(1000);
  preview.scrubPreview(2000);
  expect(getLatestPlayer().isPlaying).toBe(false);
  preview.finishScrub();

  expect(getLatestPlayer()).toMatchObject({ isPlaying: true, positionMs: 2000 });
});

test('the progress of the rendering is reported', async () => {
  const { preview, mediaEngine } = await createPreview(3000);
  const pause = mediaEngine.pauseStage('processAudio');

  preview.playPreview();
  await pause.waitUntilCalled();

  expect(preview.store.getState().status).toBe('rendering');
  expect(preview.store.getState().renderProgress).toBeGreaterThan(0);
});

test('a changed recipe cancels the stale rendering and plays the new one', async () => {
  const { preview, mediaEngine, players, recipe, setRecipe, waitForStatus } =
    await createPreview(3000);
  const pause = mediaEngine.pauseStage('decodeAudio');
  preview.playPreview();
  await pause.waitUntilCalled();

  setRecipe({ ...recipe, trimEndMs: 2000 });
  pause.releaseStage();
  await waitForStatus('playing');

  expect(mediaEngine.getStageRequests('processAudio')).toHaveLength(1);
  expect(await mediaEngine.probeFile(players[0].path)).toMatchObject({ durationMs: 2000 });
});

test('a pause during the rendering prevents the playback', async () => {
  const { preview, fileStore, players } = await createPreview(3000);

  preview.playPreview();
  preview.pausePreview();
  await waitFor(() => expect(fileStore.listDirectory(TEMPORARY_DIRECTORY)).toHaveLength(1));

  expect(players).toEqual([]);
});

test('play retries a failed rendering', async () => {
  const { preview, mediaEngine, waitForStatus, startPlaying, getLatestPlayer } =
    await createPreview(3000);
  mediaEngine.failNextCall('processAudio');
  preview.playPreview();
  await waitForStatus('failed');

  await startPlaying();

  expect(getLatestPlayer().isPlaying).toBe(true);
});

test('clearing the content releases the player and deletes the files', async () => {
  const { preview, fileStore, getLatestPlayer, startPlaying } = await createPreview(LONG_CLIP_MS);
  await startPlaying();

  preview.setContent(null);

  expect(getLatestPlayer().isReleased).toBe(true);
  await waitFor(() => expect(fileStore.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]));
});
