import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { expectCopyLength, renderEditor } from '../../../test/helpers/renderEditor';
import { dragTimeline } from '../../../test/helpers/timelineHelpers';
import { pressButton } from '../../../test/helpers/userActions';
import { TEMPORARY_DIRECTORY } from '../../storage/paths';

describe('opening', () => {
  test('without premium offers the paywall', async () => {
    const { getPathname } = await renderEditor({ isPremium: false });

    await pressButton('See Premium');

    expect(getPathname()).toBe('/paywall');
  });

  test('a deleted clip says so', async () => {
    await renderApp({ isPremium: true, url: '/editor/deleted' });

    expect(screen.getByText('Clip not found')).toBeOnTheScreen();
  });

  test('a clip without its file says so', async () => {
    await renderEditor({ isFileMissing: true });

    expect(screen.getByText('The recording is missing')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('without changes asks nothing', async () => {
    const { getPathname } = await renderEditor();

    await pressButton('Cancel');

    expect(getPathname()).toBe('/');
  });

  test('Keep Editing keeps the edit', async () => {
    await renderEditor();
    await dragTimeline(0, 0.4);

    await pressButton('Cancel');
    await pressButton('Keep Editing');

    expectCopyLength('0:06');
  });

  test('Discard closes the editor without a copy', async () => {
    const { runtime, getPathname } = await renderEditor();
    await dragTimeline(0, 0.4);

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getPathname()).toBe('/');
    expect(await runtime.clips.listClips()).toHaveLength(1);
  });

  test('a back navigation asks first', async () => {
    await renderEditor();
    await dragTimeline(0, 0.4);

    act(() => router.back());
    await flushUpdates();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('stops the preview and deletes its file', async () => {
    const { services } = await renderEditor();
    await pressButton('Play');
    expect(services.fileStore.listDirectory(TEMPORARY_DIRECTORY)).toHaveLength(1);

    await pressButton('Cancel');

    expect(services.getLatestPlayer().isReleased).toBe(true);
    expect(services.fileStore.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});

describe('exporting', () => {
  async function startPausedExport() {
    const editor = await renderEditor();
    await dragTimeline(0, 0.4);
    editor.services.mediaEngine.pauseStage('encodeAudio');
    await pressButton('Export copy');
    return editor;
  }

  test('shows its progress', async () => {
    await startPausedExport();

    const progressBar = screen.getByRole('progressbar', { name: 'Exporting copy' });
    expect(progressBar.props['aria-valuenow']).toBeGreaterThan(0);
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['a back navigation', () => act(async () => router.back())],
  ])('%s stops it and keeps the edit', async (_description, cancelExport) => {
    const { clip, services } = await startPausedExport();

    await cancelExport();
    await flushUpdates();

    expectCopyLength('0:06');
    expect(services.fileStore.listAllPaths()).toEqual([clip.filePath]);
  });

  test('a failure is explained and keeps the edit', async () => {
    const { services } = await renderEditor();
    await dragTimeline(0, 0.4);
    services.fileStore.setFreeBytes(1_000_000);

    await pressButton('Export copy');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expectCopyLength('0:06');
  });

  test('succeeds on a second attempt', async () => {
    const { services, getPathname } = await renderEditor();
    services.mediaEngine.failNextCall('encodeAudio');
    await pressButton('Export copy');

    await pressButton('Export copy');

    expect(getPathname()).toMatch(/^\/clip\//);
  });
});

describe('previewing', () => {
  test('plays the edited audio', async () => {
    const { services } = await renderEditor();
    await dragTimeline(0, 0.4);

    await pressButton('Play');

    const { path, isPlaying } = services.getLatestPlayer();
    expect(isPlaying).toBe(true);
    expect(await services.mediaEngine.probeFile(path)).toMatchObject({ durationMs: 6000 });
  });

  test('shows the progress of a slow rendering', async () => {
    const { services } = await renderEditor();
    services.mediaEngine.pauseStage('decodeAudio');

    await pressButton('Play');

    expect(screen.getByRole('progressbar', { name: 'Preparing playback' })).toBeOnTheScreen();
  });

  test('offers a retry after a failure', async () => {
    const { services } = await renderEditor();
    services.mediaEngine.failNextCall('decodeAudio');
    await pressButton('Play');

    await pressButton('Retry');

    expect(services.getLatestPlayer().isPlaying).toBe(true);
  });

  test('a video shows the frame at a dragged handle', async () => {
    const { clip, services } = await renderEditor({ type: 'video' });

    await dragTimeline(1, 0.7);

    expect(services.getLatestPlayer()).toMatchObject({ path: clip.filePath, positionMs: 7000 });
  });
});
