import { createFakeNetworkMonitor } from './FakeNetworkMonitor';
import { SampleAssistant } from './SampleAssistant';

export function createDevAssistantServices() {
  return {
    deviceAssistant: new SampleAssistant(),
    cloudAssistant: new SampleAssistant(),
    networkMonitor: createFakeNetworkMonitor(),
  };
}
