import { createStore, type StoreApi } from 'zustand';

import type { FlagStore } from '../storage/FlagStore';

export type Onboarding = {
  store: StoreApi<{ isCompleted: boolean }>;
  completeOnboarding: () => Promise<void>;
};

export async function loadOnboarding(flagStore: FlagStore): Promise<Onboarding> {
  // The app opens even when the flag cannot be read or written.
  const isCompleted = await flagStore.hasFlag('onboardingCompleted').catch(() => false);
  const store = createStore(() => ({ isCompleted }));
  return {
    store,
    completeOnboarding: () => {
      store.setState({ isCompleted: true });
      return flagStore.setFlag('onboardingCompleted');
    },
  };
}
