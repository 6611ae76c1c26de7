import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from '../../../test/helpers/createTestServices';
import { renderApp } from '../../../test/helpers/renderApp';

test('opens the Library from the tab bar', async () => {
  const { getPathname } = await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Library' }));

  expect(getPathname()).toBe('/library');
});

test('opens onboarding on the first launch', async () => {
  const services = await createTestServices();
  services.storage.flags.clear();

  const { getPathname } = await renderApp({ services });

  expect(getPathname()).toBe('/onboarding');
});
