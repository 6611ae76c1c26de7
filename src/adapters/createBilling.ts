import Constants from 'expo-constants';
import { z } from 'zod';

import { StoreBillingModule, type Ownership } from '../../modules/store-billing';
import {
  BillingError,
  type Billing,
  type PurchaseResult,
  type VerifiedEntitlement,
} from '../billing/Billing';

const extraSchema = z.object({ premiumProductId: z.string() });

function throwBillingError(cause: { code?: string }): never {
  throw new BillingError(cause.code === 'ERR_STORE_REFUSED' ? 'refused' : 'unreachable', { cause });
}

function toEntitlement(ownership: Ownership): VerifiedEntitlement {
  return { premium: ownership === 'owned', verifiedAt: new Date().toISOString() };
}

function toPurchaseResult(result: Ownership | 'cancelled'): PurchaseResult {
  if (result === 'pending' || result === 'cancelled') return { status: result };
  return { status: 'completed', entitlement: toEntitlement(result) };
}

export function createBilling(): Billing {
  const { premiumProductId: productId } = extraSchema.parse(Constants.expoConfig?.extra);
  return {
    getProduct: async () => ({
      displayPrice: await StoreBillingModule.getDisplayPrice(productId).catch(throwBillingError),
    }),
    purchasePremium: () =>
      StoreBillingModule.purchaseProduct(productId).then(toPurchaseResult, throwBillingError),
    restorePurchases: () =>
      StoreBillingModule.restoreOwnership(productId).then(toPurchaseResult, throwBillingError),
    getEntitlement: () =>
      StoreBillingModule.queryOwnership(productId).then(toEntitlement, throwBillingError),
    addChangeListener: (listener) => {
      const subscription = StoreBillingModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
