import type { Unsubscribe } from './createEmitter';

/** `inactive` is iOS's state during a system overlay such as Control Center or a permission alert. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = {
  getState: () => AppLifecycleState;
  addStateListener: (listener: (state: AppLifecycleState) => void) => Unsubscribe;
};
