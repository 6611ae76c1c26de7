import { createStore, type StoreApi } from 'zustand';

import type { Database } from '../storage/Database';

import type { VerifiedEntitlement } from './Billing';

/** `verifiedAt` is an ISO time, or null before the store has answered once. */
export type Entitlement = { premium: boolean; verifiedAt: string | null };

export type EntitlementRepository = {
  store: StoreApi<Entitlement>;
  saveEntitlement: (entitlement: VerifiedEntitlement) => Promise<void>;
};

export async function loadEntitlement(database: Database): Promise<EntitlementRepository> {
  const rows = await database.readRows<{ premium: number; verified_at: string }>(
    'SELECT premium, verified_at FROM entitlement',
  );
  const row = rows.at(0);
  const store = createStore<Entitlement>(() => ({
    premium: row?.premium === 1,
    verifiedAt: row?.verified_at ?? null,
  }));

  return {
    store,
    saveEntitlement: async (entitlement) => {
      await database.runTransaction(['entitlement'], (transaction) =>
        transaction.runStatement(
          'INSERT OR REPLACE INTO entitlement (id, premium, verified_at) VALUES (1, ?, ?)',
          [Number(entitlement.premium), entitlement.verifiedAt],
        ),
      );
      store.setState(entitlement);
    },
  };
}
