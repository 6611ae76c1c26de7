import { BillingError, type Billing } from '../../src/billing/Billing';
import { createEmitter } from '../../src/utils/createEmitter';

export type StoreAccount = { ownsPremium: boolean };

export type FakeBilling = Billing & {
  /** `unreachable` and `unresponsive` apply to every request, the others to a purchase. */
  behavior: 'success' | 'pending' | 'cancelled' | 'refused' | 'unreachable' | 'unresponsive';
  /** Simulates an approval (true) or a refund (false) that the store reports. */
  reportOwnership: (ownsPremium: boolean) => void;
};

export function createFakeBilling(account: StoreAccount): FakeBilling {
  const changeEmitter = createEmitter<void>();

  async function contactStore(): Promise<void> {
    if (billing.behavior === 'unreachable') throw new BillingError('unreachable');
    if (billing.behavior === 'unresponsive') await new Promise(() => undefined);
  }

  async function getEntitlement() {
    await contactStore();
    return { premium: account.ownsPremium, verifiedAt: new Date().toISOString() };
  }

  const billing: FakeBilling = {
    behavior: 'success',
    getProduct: async () => {
      await contactStore();
      return { displayPrice: '$9.99' };
    },
    purchasePremium: async () => {
      await contactStore();
      const { behavior } = billing;
      if (behavior === 'refused') throw new BillingError('refused');
      if (behavior === 'pending' || behavior === 'cancelled') return { status: behavior };
      account.ownsPremium = true;
      return { status: 'completed', entitlement: await getEntitlement() };
    },
    restorePurchases: async () => ({ status: 'completed', entitlement: await getEntitlement() }),
    getEntitlement,
    addChangeListener: changeEmitter.addListener,
    reportOwnership: (ownsPremium) => {
      account.ownsPremium = ownsPremium;
      changeEmitter.emitEvent();
    },
  };
  return billing;
}
