import { createMemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { createTestPlaybackServices } from '../../test/fakes/playback/createTestPlaybackServices';

import { PlaybackController } from './PlaybackController';
import type { PlaybackSource } from './PlaybackState';

const FIRST: PlaybackSource = { id: 'first', path: 'first.m4a', type: 'audio', durationMs: 60_000 };
const SECOND: PlaybackSource = { ...FIRST, id: 'second', path: 'second.m4a' };
const RANGE = { startMs: 10_000, endMs: 20_000 };

function createController() {
  const fileStore = createMemoryFileStore();
  for (const { path } of [FIRST, SECOND]) fileStore.writeBytes(path, new Uint8Array(1));
  const services = createTestPlaybackServices(fileStore);
  const controller = new PlaybackController(services.createPlayer);
  return { controller, getState: controller.store.getState, fileStore, ...services };
}

async function waitForPlayer() {
  await Promise.resolve();
}

async function createPlayingController() {
  const context = createController();
  context.controller.playSource(FIRST);
  await waitForPlayer();
  return { ...context, player: context.getLatestPlayer() };
}

describe('loading', () => {
  it('applies the requested position, rate and playback once the player is ready', async () => {
    const { controller, getLatestPlayer } = createController();

    controller.setOptions(FIRST, { rate: 1.5 });
    controller.playSource(FIRST, 12_000);
    await waitForPlayer();

    expect(getLatestPlayer()).toMatchObject({ isPlaying: true, positionMs: 12_000, rate: 1.5 });
  });

  it('stays paused when paused before the player is ready', async () => {
    const { controller, getLatestPlayer } = createController();

    controller.playSource(FIRST);
    controller.pausePlayback();
    await waitForPlayer();

    expect(getLatestPlayer().isPlaying).toBe(false);
  });

  it('plays one source at a time', async () => {
    const { controller, players } = await createPlayingController();

    controller.playSource(SECOND);
    await waitForPlayer();

    expect(players.map((player) => player.isPlaying)).toEqual([false, true]);
  });

  it('resets the options for another source', async () => {
    const { controller, getState } = await createPlayingController();
    controller.setOptions(FIRST, { rate: 2, isLooping: true, range: RANGE });

    controller.loadSource(SECOND);

    expect(getState()).toMatchObject({ rate: 1, isLooping: false, range: null });
  });

  it('keeps the position when the same source gets a new file', async () => {
    const { controller, player, getLatestPlayer } = await createPlayingController();
    player.reportPosition(7000);

    controller.loadSource({ ...FIRST, path: SECOND.path });
    await waitForPlayer();

    expect(getLatestPlayer()).toMatchObject({ path: SECOND.path, positionMs: 7000 });
  });

  it('ignores a request to unload another source', async () => {
    const { controller, player } = await createPlayingController();

    controller.unloadSource(SECOND.id);

    expect(player.isPlaying).toBe(true);
  });

  it('reports a file that cannot be opened', async () => {
    const { controller, getState } = createController();

    controller.playSource({ ...FIRST, path: 'missing.m4a' });
    await waitForPlayer();

    expect(getState().status).toBe('failed');
  });

  it('retries with a new player after a failure', async () => {
    const { controller, player, getLatestPlayer } = await createPlayingController();
    player.emitEvent({ type: 'failed' });

    controller.playSource(FIRST);
    await waitForPlayer();

    expect(getLatestPlayer().isPlaying).toBe(true);
  });
});

describe('position', () => {
  it.each([
    [-10_000, 0],
    [90_000, 60_000],
  ])('clamps a skip by %d ms to %d ms', async (offsetMs, expectedMs) => {
    const { controller, player } = await createPlayingController();

    controller.skipSource(FIRST, offsetMs);

    expect(player.positionMs).toBe(expectedMs);
  });

  it('ignores the previous position while a seek is pending', async () => {
    const { controller, player, getState } = await createPlayingController();

    controller.seekSource(FIRST, 30_000);
    player.emitEvent({ type: 'position', positionMs: 1000 });

    expect(getState().positionMs).toBe(30_000);
  });

  it('follows a pause from the lock screen', async () => {
    const { player, getState } = await createPlayingController();

    player.emitEvent({ type: 'playingChanged', isPlaying: false });

    expect(getState().status).toBe('paused');
  });

  it('restarts from the beginning after the end', async () => {
    const { controller, player } = await createPlayingController();
    player.reportPosition(59_950);
    player.reportEnd();

    controller.togglePlayback(FIRST);

    expect(player).toMatchObject({ isPlaying: true, positionMs: 0 });
  });
});

describe('options', () => {
  it.each([
    [0.1, 0.5],
    [3, 2],
  ])('clamps the rate %d to %d', async (rate, expectedRate) => {
    const { controller, player } = await createPlayingController();

    controller.setOptions(FIRST, { rate });

    expect(player.rate).toBe(expectedRate);
  });

  it('rejects an empty range', () => {
    const { controller } = createController();

    expect(() => controller.setOptions(FIRST, { range: { startMs: 5, endMs: 5 } })).toThrow(
      'startMs=5, endMs=5',
    );
  });

  it('lets the player loop the whole source', async () => {
    const { controller, player } = await createPlayingController();

    controller.setOptions(FIRST, { isLooping: true });

    expect(player.isLooping).toBe(true);
  });

  it('starts at the start of the range', async () => {
    const { controller, getLatestPlayer } = createController();
    controller.setOptions(FIRST, { range: RANGE });

    controller.playSource(FIRST);
    await waitForPlayer();

    expect(getLatestPlayer().positionMs).toBe(RANGE.startMs);
  });

  it('ends at the end of a range that does not loop', async () => {
    const { controller, player, getState } = await createPlayingController();
    controller.setOptions(FIRST, { range: RANGE });

    player.reportPosition(20_040);

    expect(getState()).toMatchObject({ status: 'ended', positionMs: RANGE.endMs });
    expect(player.isPlaying).toBe(false);
  });

  it('repeats a looping range', async () => {
    const { controller, player } = await createPlayingController();
    controller.setOptions(FIRST, { range: RANGE, isLooping: true });

    player.reportPosition(20_040);

    expect(player).toMatchObject({ isPlaying: true, positionMs: RANGE.startMs });
  });

  it('repeats a looping range that reaches the end of the file', async () => {
    const { controller, player } = await createPlayingController();
    controller.setOptions(FIRST, { range: { startMs: 50_000, endMs: 60_000 }, isLooping: true });

    player.reportEnd();

    expect(player).toMatchObject({ isPlaying: true, positionMs: 50_000 });
  });

  it('does not start a paused loop when a seek reaches the end of the file', async () => {
    const { controller, player } = await createPlayingController();
    controller.setOptions(FIRST, { range: RANGE, isLooping: true });
    controller.pausePlayback();

    controller.seekSource(FIRST, FIRST.durationMs);
    player.emitEvent({ type: 'ended' });

    expect(player.isPlaying).toBe(false);
  });
});
