import type { AppLifecycle, AppLifecycleState } from '../../src/utils/AppLifecycle';
import { createEmitter } from '../../src/utils/createEmitter';

export type FakeAppLifecycle = AppLifecycle & { setState: (state: AppLifecycleState) => void };

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const stateEmitter = createEmitter<AppLifecycleState>();
  let currentState: AppLifecycleState = 'active';
  return {
    getState: () => currentState,
    addStateListener: stateEmitter.addListener,
    setState: (state) => {
      currentState = state;
      stateEmitter.emitEvent(state);
    },
  };
}
