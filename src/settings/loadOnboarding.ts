import { createStore, type StoreApi } from 'zustand';

import type { FlagStore } from '../storage/FlagStore';

export type Onboarding = {
  store: StoreApi<{ isCompleted: boolean }>;
  completeOnboarding: () => Promise<void>;
};

export async function loadOnboarding(flagStore: FlagStore): Promise<Onboarding> {
  const isCompleted = await flagStore.hasFlag('onboardingCompleted');
  const store = createStore(() => ({ isCompleted }));
  return {
    store,
    completeOnboarding: () => {
      // The app opens even when the flag cannot be written.
      store.setState({ isCompleted: true });
      return flagStore.setFlag('onboardingCompleted');
    },
  };
}
