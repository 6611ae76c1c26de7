import { act, screen } from '@testing-library/react-native';

import { listBufferPaths, LOW_SAMPLE_RATE } from '../helpers/recordingHelpers';
import { flushUpdates, renderApp } from '../helpers/renderApp';
import { enterCustomLength, pressControl, startRecordingFor } from '../helpers/userActions';

test('acceptance 1: saves the last 30 seconds to the Library while recording continues', async () => {
  const { services } = await renderApp();
  await pressControl('radio', '30 seconds');
  await startRecordingFor(services, 60);

  await pressControl('button', /Save Clip/);
  await pressControl('tab', 'Library');

  expect(await screen.findByText(/ · 0:30$/)).toBeOnTheScreen();
  expect(screen.getByText('Recording')).toBeOnTheScreen();
  expect(services.microphone).toMatchObject({ isStreaming: true, startCount: 1 });
});

test('acceptance 2: saves the whole buffer when it is shorter than the chosen length', async () => {
  const { runtime, services } = await renderApp();
  await pressControl('radio', '1 minute');
  await startRecordingFor(services, 10);

  await pressControl('button', /Save Clip/);

  expect(await runtime.clips.listClips()).toMatchObject([{ durationMs: 10_000 }]);
});

test('acceptance 3: saves 15 minutes of a 20-minute recording from a bounded buffer', async () => {
  const { runtime, services } = await renderApp({ isPremium: true });
  services.microphone.sampleRate = LOW_SAMPLE_RATE;
  await pressControl('radio', '15 minutes');
  await startRecordingFor(services, 20 * 60 + 5);

  await pressControl('button', /Save Clip/);

  expect(await runtime.clips.listClips()).toMatchObject([{ durationMs: 900_000 }]);
  expect(listBufferPaths(runtime)).toHaveLength(91);
});

test('acceptance 4: opens the Paywall for a custom length of 600 on the free tier', async () => {
  const { runtime, getPathname } = await renderApp();

  await enterCustomLength('600');

  expect(getPathname()).toBe('/paywall');
  expect(runtime.recording.sessionStore.getState().selectedClipSec).toBe(30);
});

test('acceptance 12: stops video in the background and saves its buffer on return', async () => {
  const { runtime, services } = await renderApp({ isPremium: true });
  await pressControl('tab', 'Video');
  await pressControl('button', 'I’ll Ask First');
  await startRecordingFor(services, 25);

  act(() => services.appLifecycle.setState('background'));
  await flushUpdates();
  act(() => services.appLifecycle.setState('active'));
  await pressControl('button', /Save Clip/);

  expect(screen.getByText('Video paused when you left the app')).toBeOnTheScreen();
  expect(services.microphone.isStreaming).toBe(false);
  expect(await runtime.clips.listClips()).toMatchObject([{ type: 'video', durationMs: 25_000 }]);
});
