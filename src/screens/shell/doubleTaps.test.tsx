import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { pressControl } from '../../../test/helpers/userActions';

/** Delivers both presses before the next render, as a busy JavaScript thread does. */
async function pressTwice(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await flushUpdates();
}

test('a locked control opens one Paywall', async () => {
  const { getPathname } = await renderApp();
  await pressTwice('radio', '10 minutes, Premium');

  await pressControl('button', 'Close');

  expect(getPathname()).toBe('/');
});

test('a Settings row opens one page', async () => {
  const { getPathname } = await renderApp({ url: '/settings' });
  await pressTwice('button', 'Privacy');

  await pressControl('button', 'Back');

  expect(getPathname()).toBe('/settings');
});

test('Close closes only its sheet', async () => {
  const { getPathname } = await renderApp();
  await pressControl('tab', 'Settings');
  await pressControl('button', /Aftertake Premium/);

  await pressTwice('button', 'Close');

  expect(getPathname()).toBe('/settings');
});

test('a button opens one dialog', async () => {
  await renderApp();
  await pressTwice('radio', 'Custom');

  await pressControl('button', 'Cancel');

  expect(screen.queryByText('Custom length')).toBeNull();
});
