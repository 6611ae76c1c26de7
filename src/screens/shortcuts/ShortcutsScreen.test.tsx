import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/helpers/createTestServices';
import { renderApp } from '../../../test/helpers/renderApp';
import { startTestRuntime } from '../../../test/helpers/startTestRuntime';

const url = '/settings/shortcuts';

afterEach(() => jest.useRealTimers());

test.each([
  { platform: 'ios', expectedTitle: 'Action button', absentTitle: 'Quick Settings' },
  { platform: 'android', expectedTitle: 'Quick Settings', absentTitle: 'Action button' },
] as const)('explains only the triggers of $platform', async (testCase) => {
  const services = await createTestServices();
  services.handsFreePlatform = testCase.platform;

  await renderApp({ services, url });

  expect(screen.getByRole('heading', { name: testCase.expectedTitle })).toBeOnTheScreen();
  expect(screen.queryByText(testCase.absentTitle)).toBeNull();
});

test('names the selected clip length', async () => {
  const runtime = await startTestRuntime();
  runtime.commands.selectClipLength(120);

  await renderApp({ runtime, url });

  expect(screen.getByText(/saves the last 2 minutes/)).toBeOnTheScreen();
});
