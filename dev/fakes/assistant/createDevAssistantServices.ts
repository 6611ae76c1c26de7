import type { MemoryFileStore } from '../MemoryFileStore';

import { createFakeNetworkMonitor } from './FakeNetworkMonitor';
import { SampleAssistant } from './SampleAssistant';

export function createDevAssistantServices(_fileStore: MemoryFileStore) {
  return {
    deviceAssistant: new SampleAssistant(),
    cloudAssistant: new SampleAssistant(),
    networkMonitor: createFakeNetworkMonitor(),
  };
}
