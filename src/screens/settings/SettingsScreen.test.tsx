import { screen } from '@testing-library/react-native';

import { addTestClip } from '../../../test/helpers/addTestClip';
import { renderApp } from '../../../test/helpers/renderApp';
import { startTestRuntime } from '../../../test/helpers/startTestRuntime';
import { pressControl } from '../../../test/helpers/userActions';

test('shows the storage used by each kind', async () => {
  const runtime = await startTestRuntime();
  await addTestClip(runtime, { type: 'video', sizeBytes: 250e6 });

  await renderApp({ runtime, url: '/settings' });

  expect(screen.getByText('Video 250 MB')).toBeOnTheScreen();
});

test('selects a new default length on Record', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('button', /Default clip length/);

  await pressControl('radio', '2 min');
  await pressControl('tab', 'Record');

  expect(screen.getByRole('radio', { name: '2 minutes' })).toBeChecked();
});

test('stores the audio quality', async () => {
  const { runtime } = await renderApp({ url: '/settings' });
  await pressControl('button', /Audio quality/);

  await pressControl('radio', /Standard/);

  expect(runtime.settings.store.getState().quality).toBe('standard');
});

test('opens the Paywall for video as the default mode on the free tier', async () => {
  const { getPathname } = await renderApp({ url: '/settings' });
  await pressControl('button', /Default mode/);

  await pressControl('radio', 'Video, Premium');

  expect(getPathname()).toBe('/paywall');
});

test('reports a setting that could not be stored', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressControl('button', /Audio quality/);
  jest.spyOn(services.storage.connection, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressControl('radio', /Standard/);

  expect(screen.getByText('Couldn’t save that change')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderApp({ url: '/settings' });

  await pressControl('button', 'Restore Purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});
