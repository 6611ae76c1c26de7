import { createFakeRecordingIndicator } from './FakeRecordingIndicator';
import { createFakeRemoteRequestSource } from './FakeRemoteRequestSource';
import type { HandsFreePlatform } from '../../../src/commands/CommandServices';
import type { MemoryFileStore } from '../MemoryFileStore';

export function createDevCommandServices(_fileStore: MemoryFileStore) {
  return {
    handsFreePlatform: 'ios' as HandsFreePlatform,
    remoteRequestSource: createFakeRemoteRequestSource(),
    recordingIndicator: createFakeRecordingIndicator(),
  };
}
