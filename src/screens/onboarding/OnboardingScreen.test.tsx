import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/helpers/createTestServices';
import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { pressControl } from '../../../test/helpers/userActions';

async function openMicrophoneStep(promptAnswer: 'granted' | 'denied' = 'granted') {
  const services = await createTestServices();
  services.storage.flags.clear();
  Object.assign(services.permissionService, { promptAnswer }).statuses = {
    microphone: 'undetermined',
    camera: 'undetermined',
    speech: 'undetermined',
    notifications: 'undetermined',
  };
  const app = await renderApp({ services });
  await pressControl('button', 'I’ll Ask First');
  return app;
}

async function pressContinue(pressCount: number) {
  for (let index = 0; index < pressCount; index++) await pressControl('button', 'Continue');
}

test('requests the microphone, the camera and speech recognition in turn', async () => {
  const { services } = await openMicrophoneStep();
  const requestPermission = jest.spyOn(services.permissionService, 'requestPermission');

  await pressContinue(3);

  expect(requestPermission.mock.calls).toEqual([['microphone'], ['camera'], ['speech']]);
});

test('skips a permission without its prompt', async () => {
  const { services } = await openMicrophoneStep();

  await pressControl('button', 'Not Now');

  expect(screen.getByRole('heading', { name: 'Camera' })).toBeOnTheScreen();
  expect(services.permissionService.statuses.microphone).toBe('undetermined');
});

test('leads to Record when every permission is denied', async () => {
  await openMicrophoneStep('denied');

  // A denial keeps its step open, so each step takes two presses.
  await pressContinue(6);

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

test('stores its completion', async () => {
  const { services } = await openMicrophoneStep();

  await pressContinue(3);

  expect(await services.flagStore.hasFlag('onboardingCompleted')).toBe(true);
});

test('offers Open Settings after a denial', async () => {
  await openMicrophoneStep('denied');

  await pressControl('button', 'Continue');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('shows a permission that was granted in the system settings', async () => {
  const { services } = await openMicrophoneStep('denied');
  await pressControl('button', 'Continue');
  services.permissionService.statuses.microphone = 'granted';

  services.appLifecycle.setState('active');
  await flushUpdates();

  expect(screen.getByText('The microphone is allowed.')).toBeOnTheScreen();
});
