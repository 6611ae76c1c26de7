import { createFakeRecordingIndicator } from './FakeRecordingIndicator';
import { createFakeRemoteRequestSource } from './FakeRemoteRequestSource';
import type { MemoryFileStore } from '../MemoryFileStore';

export function createDevCommandServices(_fileStore: MemoryFileStore) {
  return {
    remoteRequestSource: createFakeRemoteRequestSource(),
    recordingIndicator: createFakeRecordingIndicator(),
  };
}
