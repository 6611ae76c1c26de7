import type { AppLifecycle } from '../utils/AppLifecycle';

import { BillingError, type Billing, type PurchaseResult } from './Billing';
import type { EntitlementRepository } from './loadEntitlement';

export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'pending'
  | 'cancelled'
  | 'unreachable'
  | 'refused'
  /** The store confirmed the purchase, and the entitlement could not be stored. */
  | 'notStored';

export type Purchases = {
  purchasePremium: () => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<PurchaseOutcome>;
};

type Dependencies = {
  services: { billing: Billing; appLifecycle: AppLifecycle };
  entitlement: EntitlementRepository;
};

/** Keeps the stored entitlement in step with the store. Only a successful query revokes it. */
export function startPurchases({ services, entitlement }: Dependencies): Purchases {
  const { billing, appLifecycle } = services;
  let completedRequestCount = 0;

  async function refreshEntitlement(): Promise<void> {
    const requestCountAtStart = completedRequestCount;
    try {
      const verifiedEntitlement = await billing.getEntitlement();
      // Closing the store's sheet triggers a refresh, whose answer can predate the purchase.
      if (requestCountAtStart !== completedRequestCount) return;
      await entitlement.saveEntitlement(verifiedEntitlement);
    } catch {
      // The stored entitlement stays valid offline.
    }
  }

  async function runStoreRequest(
    request: () => Promise<PurchaseResult>,
    outcomes: { premium: PurchaseOutcome; free: PurchaseOutcome },
  ): Promise<PurchaseOutcome> {
    try {
      const result = await request();
      if (result.status !== 'completed') return result.status;
      completedRequestCount++;
      await entitlement.saveEntitlement(result.entitlement);
      return result.entitlement.premium ? outcomes.premium : outcomes.free;
    } catch (error) {
      return error instanceof BillingError ? error.code : 'notStored';
    }
  }

  void refreshEntitlement();
  billing.addChangeListener(refreshEntitlement);
  appLifecycle.addStateListener((state) => {
    if (state === 'active') void refreshEntitlement();
  });

  return {
    purchasePremium: () =>
      runStoreRequest(billing.purchasePremium, { premium: 'purchased', free: 'refused' }),
    restorePurchases: () =>
      runStoreRequest(billing.restorePurchases, { premium: 'restored', free: 'nothingToRestore' }),
  };
}
