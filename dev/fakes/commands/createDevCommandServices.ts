import type { HandsFreePlatform } from '../../../src/commands/CommandServices';

import { createFakeRecordingIndicator } from './FakeRecordingIndicator';
import { createFakeRemoteRequestSource } from './FakeRemoteRequestSource';

export function createDevCommandServices() {
  return {
    handsFreePlatform: 'ios' as HandsFreePlatform,
    remoteRequestSource: createFakeRemoteRequestSource(),
    recordingIndicator: createFakeRecordingIndicator(),
  };
}
