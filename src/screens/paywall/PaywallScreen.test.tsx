import { act, screen } from '@testing-library/react-native';

import { addTestClip } from '../../../test/helpers/addTestClip';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { startTestRuntime } from '../../../test/helpers/startTestRuntime';
import { pressControl } from '../../../test/helpers/userActions';

const UNLOCK = 'Unlock for $9.99';

test('leads with the feature that was tapped', async () => {
  await renderApp({ url: '/paywall?feature=editor' });

  const [firstFeature] = screen.getAllByText(/^(Clips up to 15 minutes|Video|Editor|Assistant)$/);

  expect(firstFeature).toHaveTextContent('Editor');
});

test('applies the tapped length after a purchase', async () => {
  await renderApp();
  await pressControl('radio', '10 minutes, Premium');

  await pressControl('button', UNLOCK);
  await pressControl('button', 'Continue');

  expect(screen.getByRole('radio', { name: '10 minutes' })).toBeChecked();
});

test('does not apply the tapped length when closed without a purchase', async () => {
  await renderApp();
  await pressControl('radio', '10 minutes, Premium');

  await pressControl('button', 'Close');

  expect(screen.getByRole('radio', { name: '30 seconds' })).toBeChecked();
});

test.each([
  ['refused', /The store declined the request/],
  ['unreachable', /Couldn’t reach the store/],
  ['pending', /Waiting for approval/],
] as const)('explains a %s purchase', async (behavior, message) => {
  const { services } = await renderApp({ url: '/paywall' });
  services.billing.behavior = behavior;

  await pressControl('button', UNLOCK);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('shows no message after a cancelled purchase', async () => {
  const { services } = await renderApp({ url: '/paywall' });
  services.billing.behavior = 'cancelled';

  await pressControl('button', UNLOCK);

  expect(screen.queryByText(/the store|approval/i)).toBeNull();
  expect(screen.getByRole('button', { name: UNLOCK })).toBeEnabled();
});

test('loads the price again after a failure', async () => {
  const services = await createTestServices();
  services.billing.behavior = 'unreachable';
  await renderApp({ services, url: '/paywall' });
  services.billing.behavior = 'success';

  await pressControl('button', 'Try Again');

  expect(screen.getByRole('button', { name: UNLOCK })).toBeOnTheScreen();
});

test('restores an earlier purchase', async () => {
  const { services } = await renderApp({ url: '/paywall' });
  services.storage.storeAccount.ownsPremium = true;

  await pressControl('button', 'Restore Purchase');

  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
});

describe('after a refund', () => {
  async function openRefundedClip() {
    jest.useRealTimers();
    const runtime = await startTestRuntime({ isPremium: true });
    const clip = await addTestClip(runtime, { type: 'video', durationMs: 400_000 });
    await renderApp({ runtime, url: `/clip/${clip.id}` });
    act(() => runtime.services.billing.reportOwnership(false));
    await flushUpdates();
    return runtime;
  }

  test('a long video clip still plays', async () => {
    await openRefundedClip();

    await pressControl('button', 'Play');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('a long video clip still shares', async () => {
    const { services } = await openRefundedClip();

    await pressControl('button', 'Share');

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });
});
