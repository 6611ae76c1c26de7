import { createTestServices } from '../../test/helpers/createTestServices';
import { startTestRuntime, type TestRuntime } from '../../test/helpers/startTestRuntime';

import type { VerifiedEntitlement } from './Billing';

async function readIsPremium({ entitlement }: TestRuntime) {
  await new Promise((resolve) => setTimeout(resolve));
  return entitlement.store.getState().premium;
}

test('keeps Premium after a relaunch while the store is unreachable', async () => {
  const { services } = await startTestRuntime({ isPremium: true });
  const offlineServices = await createTestServices(services.storage);
  offlineServices.billing.behavior = 'unreachable';

  const runtime = await startTestRuntime({ services: offlineServices });

  expect(await readIsPremium(runtime)).toBe(true);
});

test('grants Premium at launch when the store account owns it', async () => {
  const services = await createTestServices();
  services.storage.storeAccount.ownsPremium = true;

  const runtime = await startTestRuntime({ services });

  expect(await readIsPremium(runtime)).toBe(true);
});

test('revokes a refunded purchase on foreground', async () => {
  const runtime = await startTestRuntime({ isPremium: true });
  runtime.services.storage.storeAccount.ownsPremium = false;

  runtime.services.appLifecycle.setState('active');

  expect(await readIsPremium(runtime)).toBe(false);
});

test('grants Premium when a pending purchase is approved', async () => {
  const runtime = await startTestRuntime();
  runtime.services.billing.behavior = 'pending';
  await runtime.purchases.purchasePremium();

  runtime.services.billing.reportOwnership(true);

  expect(await readIsPremium(runtime)).toBe(true);
});

test.each(['pending', 'cancelled', 'refused', 'unreachable'] as const)(
  'grants nothing for a %s purchase',
  async (behavior) => {
    const runtime = await startTestRuntime();
    runtime.services.billing.behavior = behavior;

    const outcome = await runtime.purchases.purchasePremium();

    expect([outcome, await readIsPremium(runtime)]).toEqual([behavior, false]);
  },
);

test('keeps Premium when a restore fails', async () => {
  const runtime = await startTestRuntime({ isPremium: true });
  runtime.services.billing.behavior = 'unreachable';

  await runtime.purchases.restorePurchases();

  expect(await readIsPremium(runtime)).toBe(true);
});

test('ignores a refresh that started before the purchase', async () => {
  const runtime = await startTestRuntime();
  let answerRefresh = (_entitlement: VerifiedEntitlement) => {};
  runtime.services.billing.getEntitlement = () =>
    new Promise((resolve) => (answerRefresh = resolve));
  runtime.services.appLifecycle.setState('active');
  await runtime.purchases.purchasePremium();

  answerRefresh({ premium: false, verifiedAt: new Date().toISOString() });

  expect(await readIsPremium(runtime)).toBe(true);
});
