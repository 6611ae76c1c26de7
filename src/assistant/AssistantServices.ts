import type { Unsubscribe } from '../utils/createEmitter';

import type { Assistant } from './Assistant';

export type NetworkMonitor = {
  isOnline: () => Promise<boolean>;
  addChangeListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type AssistantServices = {
  deviceAssistant: Assistant;
  /** Null when the app's configuration has no HTTPS endpoint. */
  cloudAssistant: Assistant | null;
  networkMonitor: NetworkMonitor;
};
