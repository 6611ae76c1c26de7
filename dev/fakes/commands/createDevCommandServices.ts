import type { HandsFreePlatform } from '../../../src/commands/CommandServices';
import type { MemoryFileStore } from '../MemoryFileStore';

import { createFakeRecordingIndicator } from './FakeRecordingIndicator';
import { createFakeRemoteRequestSource } from './FakeRemoteRequestSource';

export function createDevCommandServices(_fileStore: MemoryFileStore) {
  return {
    handsFreePlatform: 'ios' as HandsFreePlatform,
    remoteRequestSource: createFakeRemoteRequestSource(),
    recordingIndicator: createFakeRecordingIndicator(),
  };
}
