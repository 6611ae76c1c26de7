import type { Unsubscribe } from '../utils/createEmitter';

export type VerifiedEntitlement = { premium: boolean; verifiedAt: string };

export type PurchaseResult =
  | { status: 'completed'; entitlement: VerifiedEntitlement }
  /** The purchase awaits a parent's approval or a cash payment, and grants nothing yet. */
  | { status: 'pending' }
  | { status: 'cancelled' };

export class BillingError extends Error {
  constructor(
    readonly code: 'unreachable' | 'refused',
    options?: ErrorOptions,
  ) {
    super(`Store request failed: code=${code}`, options);
  }
}

/** The app store. Every function rejects with `BillingError`. */
export type Billing = {
  getProduct: () => Promise<{ displayPrice: string }>;
  purchasePremium: () => Promise<PurchaseResult>;
  restorePurchases: () => Promise<PurchaseResult>;
  getEntitlement: () => Promise<VerifiedEntitlement>;
  /** Reports an approval, a refund or a purchase on another device. */
  addChangeListener: (listener: () => void) => Unsubscribe;
};
