import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/helpers/createTestServices';
import { renderApp } from '../../../test/helpers/renderApp';
import { pressControl } from '../../../test/helpers/userActions';

const URL = '/settings/language';

beforeEach(() => jest.useRealTimers());

test('languages are grouped by what the device supports', async () => {
  await renderApp({ url: URL });

  const texts = screen
    .getAllByText(/^(On this phone|Downloads on|Not available on|German$|French$|Finnish$)/)
    .map((element) => element.props.children);

  expect(texts).toEqual([
    'On this phone',
    'German',
    'Downloads on first use',
    'French',
    'Not available on this phone',
    'Finnish',
  ]);
});

test('a chosen language is stored and checked', async () => {
  const { runtime } = await renderApp({ url: URL });

  await pressControl('radio', 'German');

  expect(runtime.settings.store.getState().language).toBe('de-DE');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^German/);
});

test('a device language that is not listed has its own row', async () => {
  const services = { ...(await createTestServices()), deviceLanguage: 'is-IS' };

  await renderApp({ services, url: URL });

  expect(screen.getByRole('radio', { name: 'is-IS' })).toBeChecked();
});

test('when the support check fails, the languages are listed and Retry checks again', async () => {
  const services = await createTestServices();
  jest.spyOn(services.transcriber, 'listLocales').mockRejectedValueOnce(new Error('error_14'));
  await renderApp({ services, url: URL });
  expect(screen.getByText('All languages')).toBeOnTheScreen();

  await pressControl('button', 'Retry');

  expect(screen.getByText('On this phone')).toBeOnTheScreen();
});
