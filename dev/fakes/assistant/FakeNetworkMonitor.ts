import type { NetworkMonitor } from '../../../src/assistant/AssistantServices';
import { createEmitter } from '../../../src/utils/createEmitter';

export type FakeNetworkMonitor = NetworkMonitor & { setOnline: (isOnline: boolean) => void };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changeEmitter = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,
    addChangeListener: changeEmitter.addListener,
    setOnline: (isOnline) => {
      isCurrentlyOnline = isOnline;
      changeEmitter.emitEvent(isOnline);
    },
  };
}
