import { createFakeNetworkMonitor } from '../../../dev/fakes/assistant/FakeNetworkMonitor';
import type { Assistant } from '../../../src/assistant/Assistant';

import { FakeAssistant } from './FakeAssistant';

/** No cloud endpoint is configured until a test sets `cloudAssistant`. */
export function createTestAssistantServices() {
  return {
    deviceAssistant: new FakeAssistant(),
    cloudAssistant: null as Assistant | null,
    networkMonitor: createFakeNetworkMonitor(),
  };
}
