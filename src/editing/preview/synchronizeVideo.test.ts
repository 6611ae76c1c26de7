import { createMemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { createTestPlaybackServices } from '../../../test/fakes/playback/createTestPlaybackServices';
import { PlaybackController } from '../../playback/PlaybackController';

import type { PreviewState } from './PreviewPlayer';
import { synchronizeVideo } from './synchronizeVideo';

const SPANS = [
  { path: 'first.mp4', startMs: 0, endMs: 10_000 },
  { path: 'second.mp4', startMs: 10_000, endMs: 20_000 },
];

function createVideo() {
  const fileStore = createMemoryFileStore();
  SPANS.forEach(({ path }) => fileStore.writeBytes(path, new Uint8Array(1)));
  const { createPlayer, getLatestPlayer } = createTestPlaybackServices(fileStore);
  const controller = new PlaybackController(createPlayer);
  const reportPreview = async (status: PreviewState['status'], positionMs: number) =>
    synchronizeVideo(controller, SPANS, 1.5, { status, positionMs });
  return { getLatestPlayer, reportPreview };
}

test('a paused preview shows the frame of the file at the playhead', async () => {
  const { getLatestPlayer, reportPreview } = createVideo();

  await reportPreview('paused', 12_000);

  expect(getLatestPlayer()).toMatchObject({
    path: 'second.mp4',
    positionMs: 2000,
    isPlaying: false,
  });
});

test('the video plays muted at the speed of the edit', async () => {
  const { getLatestPlayer, reportPreview } = createVideo();

  await reportPreview('playing', 1000);

  expect(getLatestPlayer()).toMatchObject({ isPlaying: true, volume: 0, rate: 1.5 });
});

test.each([
  ['ignores jitter', 1100, 1000],
  ['seeks over a cut', 5000, 5000],
])('the playing video %s', async (_description, positionMs, expectedMs) => {
  const { getLatestPlayer, reportPreview } = createVideo();
  await reportPreview('playing', 1000);

  await reportPreview('playing', positionMs);

  expect(getLatestPlayer().positionMs).toBe(expectedMs);
});

test('the player is released where there is no picture', async () => {
  const { getLatestPlayer, reportPreview } = createVideo();
  await reportPreview('playing', 1000);

  await reportPreview('playing', 25_000);

  expect(getLatestPlayer().isReleased).toBe(true);
});
