import { fireEvent, screen } from '@testing-library/react-native';

import { FakeAssistant } from '../../../test/fakes/assistant/FakeAssistant';
import { createTestServices, type TestServices } from '../../../test/helpers/createTestServices';
import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { pressControl } from '../../../test/helpers/userActions';

let services: TestServices;

beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
});

async function setSwitch(label: string, isOn: boolean): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await flushUpdates();
}

test.each([
  ['Transcribe new clips', 'transcribeNewClips', true],
  ['Assistant', 'assistantEnabled', false],
  ['Use cloud assistant', 'cloudFallback', true],
] as const)('the switch "%s" stores %s', async (label, setting, isOn) => {
  services.cloudAssistant = new FakeAssistant();
  const { runtime } = await renderApp({ services, url: '/settings' });

  await setSwitch(label, isOn);

  expect(runtime.settings.store.getState()[setting]).toBe(isOn);
});

test('the cloud option is not offered without an endpoint', async () => {
  await renderApp({ services, url: '/settings' });

  expect(screen.getByLabelText('Assistant')).toBeOnTheScreen();
  expect(screen.queryByText('Use cloud assistant')).not.toBeOnTheScreen();
});

test('automatic transcription stays off when the permission is denied', async () => {
  services.permissionService.statuses.speech = 'undetermined';
  services.permissionService.promptAnswer = 'denied';
  const { runtime } = await renderApp({ services, url: '/settings' });

  await setSwitch('Transcribe new clips', true);

  expect(runtime.settings.store.getState().transcribeNewClips).toBe(false);
  expect(screen.getByText(/Allow speech recognition/)).toBeOnTheScreen();
});

test('the Language row opens the language page', async () => {
  const { getPathname } = await renderApp({ services, url: '/settings' });

  await pressControl('button', /^Language/);

  expect(getPathname()).toBe('/settings/language');
});
