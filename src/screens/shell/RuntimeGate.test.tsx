import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices, type TestServices } from '../../../test/helpers/createTestServices';

import { RuntimeGate } from './RuntimeGate';

function renderGate(services: TestServices) {
  return render(<RuntimeGate services={services}>{() => <Text>Started</Text>}</RuntimeGate>);
}

test('starts after a retry when the first start failed', async () => {
  const services = await createTestServices();
  jest.spyOn(services, 'openSqlConnection').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  renderGate(services);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Started')).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer version', async () => {
  const services = await createTestServices();
  await services.storage.connection.execAsync('PRAGMA user_version = 999');

  renderGate(services);

  expect(await screen.findByText(/Update Aftertake/)).toBeOnTheScreen();
});

test('keeps the runtime when the app is mounted again', async () => {
  const services = await createTestServices();
  const openSqlConnection = jest.spyOn(services, 'openSqlConnection');
  const firstMount = renderGate(services);
  await screen.findByText('Started');
  firstMount.unmount();

  renderGate(services);
  await screen.findByText('Started');

  expect(openSqlConnection).toHaveBeenCalledTimes(1);
});
