import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/helpers/createTestServices';
import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import {
  enterCustomLength,
  pressControl,
  recordSeconds,
  startRecordingFor,
} from '../../../test/helpers/userActions';
import { DOUBLE_TAP_INTERVAL_MS } from '../../theme/tokens';

import * as captureControls from './CaptureControls';

jest.mock('./CaptureControls', () => ({
  CaptureControls: jest.fn(jest.requireActual('./CaptureControls').CaptureControls),
}));

async function renderRecordingApp(durationSec = 20, options = {}) {
  const app = await renderApp(options);
  await startRecordingFor(app.services, durationSec);
  await flushUpdates(DOUBLE_TAP_INTERVAL_MS);
  return app;
}

async function renderInterruptedApp() {
  const app = await renderRecordingApp();
  act(() => app.services.microphone.emitInterruption('call'));
  await flushUpdates();
  return app;
}

async function renderAppWithFailedSave() {
  const app = await renderRecordingApp();
  app.services.mediaEngine.failNextCall('encodeAudio');
  app.services.mediaEngine.failNextCall('encodeAudio');
  await pressControl('button', /Save Clip/);
  return app;
}

test('shows "Recording" only once samples arrive', async () => {
  await renderApp();

  await pressControl('button', 'Start recording');

  expect(screen.getByText('Starting…')).toBeOnTheScreen();
});

test('updates the timer without rendering the controls', async () => {
  const { services } = await renderRecordingApp(1);
  jest.mocked(captureControls.CaptureControls).mockClear();

  await recordSeconds(services, 30);

  expect(screen.getByText('00:31')).toBeOnTheScreen();
  expect(captureControls.CaptureControls).not.toHaveBeenCalled();
});

test('disables Save Clip without a buffer', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: /Save Clip/ })).toBeDisabled();
});

test('opens the saved clip from the toast', async () => {
  const { runtime, getPathname } = await renderRecordingApp();
  await pressControl('button', /Save Clip/);

  await pressControl('button', 'View');

  const [clip] = await runtime.clips.listClips();
  expect(getPathname()).toBe(`/clip/${clip.id}`);
});

test('carries a marker into the saved clip', async () => {
  const { runtime, services } = await renderRecordingApp(5);
  await pressControl('button', 'Marker');
  await recordSeconds(services, 5);

  await pressControl('button', /Save Clip/);

  const [clip] = await runtime.clips.listClips();
  expect(await runtime.clips.listMarkers(clip.id)).toMatchObject([{ offsetMs: 5000 }]);
});

test('saves from the recording bar on another tab', async () => {
  const { runtime } = await renderRecordingApp();
  await pressControl('tab', 'Settings');

  await pressControl('button', 'Save last 30 sec');

  expect(await runtime.clips.listClips()).toHaveLength(1);
});

describe('custom length', () => {
  test('shows on the Save Clip button', async () => {
    await renderApp();

    await enterCustomLength('1:30');

    expect(screen.getByRole('button', { name: 'Save Clip · last 1:30' })).toBeOnTheScreen();
  });

  test('gets an inline message when it is out of range', async () => {
    await renderApp();

    await enterCustomLength('901');

    expect(screen.getByText('Choose a length from 0:15 to 15:00.')).toBeOnTheScreen();
  });
});

describe('interruption', () => {
  test('names its reason', async () => {
    await renderInterruptedApp();

    expect(screen.getByText('A call took the microphone')).toBeOnTheScreen();
  });

  test('resumes the same buffer', async () => {
    const { services } = await renderInterruptedApp();

    await pressControl('button', 'Resume recording');
    await recordSeconds(services, 5);

    expect(screen.getByText('00:25')).toBeOnTheScreen();
  });

  test('offers to save the old buffer after more than 15 minutes', async () => {
    const { runtime } = await renderInterruptedApp();
    jest.setSystemTime(Date.now() + 16 * 60_000);

    await pressControl('button', 'Resume recording');
    await pressControl('button', 'Save the Last 0:20');

    expect(await runtime.clips.listClips()).toMatchObject([{ durationMs: 20_000 }]);
  });
});

describe('after Stop', () => {
  test('says that the next recording replaces the buffer', async () => {
    await renderRecordingApp();

    await pressControl('button', 'Stop recording');

    expect(screen.getByText(/0:20 can still be saved.*replaces it/)).toBeOnTheScreen();
  });

  test('keeps the buffer when Stop was a double tap', async () => {
    const { services } = await renderRecordingApp();

    await pressControl('button', 'Stop recording');
    await pressControl('button', 'Start recording');

    expect(services.microphone.startCount).toBe(1);
  });

  test('does not discard a recording that started behind the confirmation', async () => {
    const { runtime, services } = await renderRecordingApp();
    await pressControl('button', 'Stop recording');
    await pressControl('button', 'Discard');
    await act(() => runtime.commands.startCapture('watch'));
    await recordSeconds(services, 5);

    await pressControl('button', 'Discard');

    expect(screen.getByText('00:05')).toBeOnTheScreen();
  });

  test('discards the buffer after a confirmation', async () => {
    await renderRecordingApp();
    await pressControl('button', 'Stop recording');

    await pressControl('button', 'Discard');
    await pressControl('button', 'Discard');

    expect(screen.getByText('00:00')).toBeOnTheScreen();
  });
});

describe('failed save', () => {
  test('does not claim that the clip is saved', async () => {
    await renderAppWithFailedSave();

    expect(screen.queryByText('Clip saved')).toBeNull();
    expect(screen.getByText(/Couldn’t save your 0:20 clip/)).toBeOnTheScreen();
  });

  test('becomes a clip on Retry', async () => {
    const { runtime } = await renderAppWithFailedSave();

    await pressControl('button', 'Retry');

    expect(await runtime.clips.listClips()).toHaveLength(1);
  });
});

describe('storage', () => {
  test('warns below 200 MB', async () => {
    const services = await createTestServices();
    services.fileStore.setFreeBytes(199e6);

    await renderApp({ services });

    expect(screen.getByText(/Storage is almost full/)).toBeOnTheScreen();
  });

  test('refuses a save below 50 MB', async () => {
    const { services } = await renderRecordingApp();
    services.fileStore.setFreeBytes(49e6);

    await pressControl('button', /Save Clip/);

    expect(screen.getByText(/Not enough storage/)).toBeOnTheScreen();
  });
});

describe('denied microphone', () => {
  async function renderDeniedApp() {
    const services = await createTestServices();
    services.permissionService.statuses.microphone = 'denied';
    return renderApp({ services });
  }

  test('links to the system settings', async () => {
    const { services } = await renderDeniedApp();

    await pressControl('button', 'Open Settings');

    expect(services.permissionService.settingsOpenCount).toBe(1);
  });

  test('clears when the user returns with the permission', async () => {
    const { services } = await renderDeniedApp();
    services.permissionService.statuses.microphone = 'granted';

    services.appLifecycle.setState('active');
    await flushUpdates();

    expect(screen.queryByText('The microphone is off')).toBeNull();
  });
});

test('hides the notice about denied notifications on request', async () => {
  const services = await createTestServices();
  services.permissionService.statuses.notifications = 'denied';
  await renderRecordingApp(5, { services });

  await pressControl('button', 'Hide');

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});
