import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/helpers/createTestServices';
import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { pressControl, startRecordingFor } from '../../../test/helpers/userActions';
import { CAMERA_TIMEOUT_MS } from '../../recording/video/VideoCapture';

async function switchToVideo() {
  await pressControl('tab', 'Video');
  await pressControl('button', 'I’ll Ask First');
}

async function renderVideoApp() {
  const app = await renderApp({ isPremium: true });
  await switchToVideo();
  return app;
}

function queryCameraView() {
  return screen.queryByTestId('camera-preview', { includeHiddenElements: true });
}

test('shows the consent reminder only once', async () => {
  await renderVideoApp();
  await pressControl('tab', 'Audio');

  await pressControl('tab', 'Video');

  expect(screen.getByText('Keep the app open while filming')).toBeOnTheScreen();
});

test('keeps the audio buffer when the switch is cancelled', async () => {
  const { services } = await renderApp({ isPremium: true });
  await startRecordingFor(services, 20);
  await switchToVideo();

  await pressControl('button', 'Cancel');

  expect(screen.getByText('00:20')).toBeOnTheScreen();
});

test('explains the missing picture before the camera permission is requested', async () => {
  const services = await createTestServices();
  services.permissionService.statuses.camera = 'undetermined';
  const { runtime } = await renderApp({ services, isPremium: true });

  await act(() => runtime.settings.updateSettings({ defaultMode: 'video' }));
  await flushUpdates();

  expect(screen.getByText('Tap Record, then allow the camera.')).toBeOnTheScreen();
});

test('keeps the audio of a failed save on Save Anyway', async () => {
  const { runtime, services } = await renderVideoApp();
  jest
    .spyOn(services.mediaEngine.stages, 'remuxVideo')
    .mockRejectedValue(new Error('Muxer failure'));
  await startRecordingFor(services, 14);
  await pressControl('button', /Save Clip/);

  await pressControl('button', 'Save Anyway');
  await pressControl('button', 'Save');

  expect(await runtime.clips.listClips()).toMatchObject([{ type: 'audio' }]);
});

describe('on another tab, the camera view', () => {
  test('stays mounted while it records', async () => {
    const { services } = await renderVideoApp();
    await startRecordingFor(services, 5);
    const cameraView = queryCameraView();

    await pressControl('tab', 'Library');
    await flushUpdates(CAMERA_TIMEOUT_MS);

    expect(cameraView).toBeOnTheScreen();
  });

  test('stays mounted after a stop, to finish its last segment', async () => {
    const { runtime, services } = await renderVideoApp();
    await startRecordingFor(services, 5);
    await pressControl('tab', 'Library');

    await act(() => runtime.commands.stopCapture());

    expect(queryCameraView()).not.toBeNull();
  });

  test('is released while idle', async () => {
    await renderVideoApp();

    await pressControl('tab', 'Library');
    await flushUpdates(CAMERA_TIMEOUT_MS);

    expect(queryCameraView()).toBeNull();
  });

  test('returns for a hands-free start', async () => {
    const { runtime } = await renderVideoApp();
    await pressControl('tab', 'Library');
    await flushUpdates(CAMERA_TIMEOUT_MS);

    await act(() => runtime.commands.startCapture('watch'));

    expect(queryCameraView()).not.toBeNull();
  });
});
