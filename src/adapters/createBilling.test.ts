import { StoreBillingModule } from '../../modules/store-billing';

import { createBilling } from './createBilling';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { premiumProductId: 'configured.product' } },
}));
jest.mock('../../modules/store-billing', () => ({
  StoreBillingModule: { purchaseProduct: jest.fn(), queryOwnership: jest.fn() },
}));

const nativeModule = jest.mocked(StoreBillingModule);

test('purchases the configured product', async () => {
  nativeModule.purchaseProduct.mockResolvedValue('owned');

  await createBilling().purchasePremium();

  expect(nativeModule.purchaseProduct).toHaveBeenLastCalledWith('configured.product');
});

test.each([
  ['owned', true],
  ['pending', false],
  ['notOwned', false],
] as const)('maps ownership %s to premium=%s', async (ownership, premium) => {
  nativeModule.queryOwnership.mockResolvedValue(ownership);

  expect(await createBilling().getEntitlement()).toMatchObject({ premium });
});

test.each(['pending', 'cancelled'] as const)('reports a %s purchase', async (status) => {
  nativeModule.purchaseProduct.mockResolvedValue(status);

  expect(await createBilling().purchasePremium()).toEqual({ status });
});

test.each([
  ['ERR_STORE_REFUSED', 'refused'],
  ['ERR_STORE_UNREACHABLE', 'unreachable'],
])('maps %s to the error code %s', async (nativeCode, code) => {
  nativeModule.purchaseProduct.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));

  await expect(createBilling().purchasePremium()).rejects.toMatchObject({ code });
});
