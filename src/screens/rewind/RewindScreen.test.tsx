import { act, screen } from '@testing-library/react-native';

import {
  expectCountingSignal,
  flushPromises,
  listBufferPaths,
  LOW_SAMPLE_RATE,
  startIdleRuntime,
} from '../../../test/helpers/recordingHelpers';
import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import type { TestRuntime } from '../../../test/helpers/startTestRuntime';
import { dragTimeline, layOutTimeline, tapTimeline } from '../../../test/helpers/timelineHelpers';
import { pressButton } from '../../../test/helpers/userActions';
import { i18next } from '../../i18n/i18n';
import type { RecordingMode } from '../../recording/RecorderSession';

type Options = { isPremium?: boolean; mode?: RecordingMode; markersSec?: number[] };

/** Opens Rewind while recording. Its selection is the last 30 s, and it shows the last 120 s. */
async function renderRewind(durationSec: number, options: Options = {}) {
  const { isPremium = true, mode = 'audio', markersSec = [] } = options;
  jest.useRealTimers();
  const runtime = await startIdleRuntime({ isPremium });
  await runtime.commands.switchMode(mode);
  await runtime.commands.startCapture('screen');
  for (let elapsedSec = 5; elapsedSec <= durationSec; elapsedSec += 5) {
    runtime.services.microphone.emitSeconds(5);
    await flushPromises();
    if (markersSec.includes(elapsedSec)) await runtime.commands.addMarker();
  }
  const app = await renderApp({ runtime, url: '/rewind' });
  if (screen.queryByTestId('timeline')) await layOutTimeline();
  return app;
}

async function recordSeconds({ services }: TestRuntime, durationSec: number): Promise<void> {
  act(() => services.microphone.emitSeconds(durationSec));
  await flushUpdates();
}

async function expectSavedSeconds(runtime: TestRuntime, startSec: number, endSec: number) {
  const [clip] = await runtime.clips.listClips();
  expectCountingSignal(runtime, clip.filePath, {
    startFrame: startSec * LOW_SAMPLE_RATE,
    endFrame: endSec * LOW_SAMPLE_RATE,
  });
}

function expectSelectionLength(expectedText: string): void {
  expect(screen.getByLabelText(/^Selection, /)).toHaveTextContent(expectedText);
}

describe('without enough recording', () => {
  test('no buffer is explained', async () => {
    await renderApp({ url: '/rewind' });

    expect(screen.getByText('Nothing to rewind yet')).toBeOnTheScreen();
  });

  test('the timeline appears once the buffer holds 15 seconds', async () => {
    const { runtime } = await renderRewind(10);
    expect(screen.getByText('Just a few more seconds')).toBeOnTheScreen();

    await recordSeconds(runtime, 5);

    expectSelectionLength('00:15');
  });

  test('a short, stopped buffer points to Save Clip', async () => {
    const { runtime } = await renderRewind(10);

    await act(() => runtime.commands.stopCapture());

    expect(screen.getByText(/Use Save Clip to keep what you have/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('writes exactly the dragged range, closes the sheet and keeps recording', async () => {
    const { runtime, getPathname } = await renderRewind(120);
    await dragTimeline(90 / 120, 20 / 120);
    await dragTimeline(1, 65 / 120);

    await pressButton('Save Selection');

    await expectSavedSeconds(runtime, 20, 65);
    expect(getPathname()).toBe('/');
    expect(runtime.recording.sessionStore.getState().state).toBe('recording');
  });

  test('writes the selection after the buffer has rolled past it', async () => {
    const { runtime } = await renderRewind(120);
    await recordSeconds(runtime, 1000);

    await pressButton('Save Selection');

    await expectSavedSeconds(runtime, 90, 120);
  });

  test('a refusal keeps the sheet open for another attempt', async () => {
    const { services, getPathname } = await renderRewind(120);
    services.fileStore.setFreeBytes(1_000_000);

    await pressButton('Save Selection');

    expect(getPathname()).toBe('/rewind');
    expect(screen.getByRole('button', { name: 'Save Selection' })).toBeEnabled();
  });

  async function selectOverFreeLimit() {
    const app = await renderRewind(400, { isPremium: false });
    await pressButton('Zoom out');
    await pressButton('Zoom out');
    await dragTimeline(370 / 400, 0);
    return app;
  }

  async function saveOverFreeLimit() {
    const app = await selectOverFreeLimit();
    await pressButton('Save Selection, Premium');
    return app;
  }

  test('over the free limit it names the limit', async () => {
    await selectOverFreeLimit();

    expect(screen.getByText('Over 5 min needs Premium')).toBeOnTheScreen();
  });

  test('over the free limit it opens the paywall and saves nothing', async () => {
    const { runtime, getPathname } = await saveOverFreeLimit();

    expect(getPathname()).toBe('/paywall');
    expect(await runtime.clips.listClips()).toEqual([]);
  });

  test('over the free limit it continues after the purchase', async () => {
    const { runtime } = await saveOverFreeLimit();

    await pressButton(/^Unlock/);
    await pressButton('Close');

    await expectSavedSeconds(runtime, 0, 400);
  });

  test('a video buffer yields a video clip', async () => {
    const { runtime } = await renderRewind(45, { mode: 'video' });

    await pressButton('Save Selection');

    expect(await runtime.clips.listClips()).toMatchObject([{ type: 'video', durationMs: 30_000 }]);
  });
});

describe('selecting', () => {
  test('a handle stops at 15 seconds', async () => {
    await renderRewind(120);

    await dragTimeline(90 / 120, 1);

    expectSelectionLength('00:15');
  });

  test('the marker buttons position the playhead for Start Here and End Here', async () => {
    const { runtime } = await renderRewind(120, { markersSec: [25, 70] });

    await pressButton('Previous marker');
    await pressButton('Previous marker');
    await pressButton('Start Here');
    await pressButton('Next marker');
    await pressButton('End Here');
    await pressButton('Save Selection');

    await expectSavedSeconds(runtime, 25, 70);
  });
});

describe('listening', () => {
  test('plays from the playhead while the recording continues', async () => {
    const { runtime, services } = await renderRewind(20);
    await tapTimeline(0.4);

    await pressButton('Play');

    const player = services.getLatestPlayer();
    expect(player).toMatchObject({ isPlaying: true, positionMs: expect.closeTo(8000) });
    expect(await services.mediaEngine.probeFile(player.path)).toMatchObject({ durationMs: 20_000 });
    expect(runtime.recording.sessionStore.getState().state).toBe('recording');
  });

  test('through the speaker shows the hint', async () => {
    await renderRewind(20);

    await pressButton('Play');

    expect(screen.getByText(i18next.t('clipDetail:player.speakerHint'))).toBeOnTheScreen();
  });

  test('a video buffer shows the camera segment at the playhead', async () => {
    const { runtime, services } = await renderRewind(45, { mode: 'video' });

    // The camera starts after the first samples, at 5 s, so its third segment starts at 25 s.
    await tapTimeline(27 / 45);

    const { path, positionMs } = services.getLatestPlayer();
    expect(path).toBe(listBufferPaths(runtime, '.mp4')[2]);
    expect(positionMs).toBeCloseTo(2000);
  });
});

test('closing releases the range for eviction', async () => {
  const { runtime } = await renderRewind(120);
  const [firstSegmentPath] = listBufferPaths(runtime);
  await recordSeconds(runtime, 1000);
  expect(listBufferPaths(runtime)).toContain(firstSegmentPath);

  await pressButton('Close');

  expect(listBufferPaths(runtime)).not.toContain(firstSegmentPath);
});
