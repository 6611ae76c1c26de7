import { randomUUID } from 'node:crypto';

import { createDevCameraServices } from '../../dev/fakes/camera/createDevCameraServices';
import { createDevCommandServices } from '../../dev/fakes/commands/createDevCommandServices';
import { createFakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { createFakeAudioSession } from '../../dev/fakes/FakeAudioSession';
import { createFakeBilling, type StoreAccount } from '../../dev/fakes/FakeBilling';
import { createFakePermissionService } from '../../dev/fakes/FakePermissionService';
import { createFakeMediaEngine } from '../../dev/fakes/media/createFakeMediaEngine';
import { createMemoryFileStore, type MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { createFakeWatchTransport } from '../../dev/fakes/watch/FakeWatchTransport';
import type { Services } from '../../src/services';
import type { SqlConnection } from '../../src/storage/Database';
import { createTestAssistantServices } from '../fakes/assistant/createTestAssistantServices';
import { createTestClipServices } from '../fakes/clips/createTestClipServices';
import { createTestPlaybackServices } from '../fakes/playback/createTestPlaybackServices';
import { createFakeMicrophone } from '../fakes/recording/createFakeMicrophone';
import { openSqlJsConnection } from '../fakes/SqlJsConnection';
import { createTestTranscriptionServices } from '../fakes/transcription/createTestTranscriptionServices';

/** What survives a relaunch. */
export type TestStorage = {
  connection: SqlConnection;
  fileStore: MemoryFileStore;
  flags: Set<string>;
  storeAccount: StoreAccount;
};

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export async function createTestStorage(): Promise<TestStorage> {
  return {
    connection: await openSqlJsConnection(),
    fileStore: createMemoryFileStore(),
    flags: new Set(['onboardingCompleted']),
    storeAccount: { ownsPremium: false },
  };
}

/** Pass the `storage` of earlier services to simulate a relaunch. */
export async function createTestServices(existingStorage?: TestStorage) {
  const storage = existingStorage ?? (await createTestStorage());
  const { connection, fileStore, flags } = storage;
  const services = {
    openSqlConnection: async () => connection,
    fileStore,
    flagStore: {
      hasFlag: async (name) => flags.has(name),
      setFlag: async (name) => void flags.add(name),
    },
    createId: (): string => randomUUID(),
    appLifecycle: createFakeAppLifecycle(),
    deviceLanguage: 'en-US',
    appVersion: '1.0.0',
    permissionService: createFakePermissionService(),
    mediaEngine: createFakeMediaEngine(fileStore),
    billing: createFakeBilling(storage.storeAccount),
    microphone: createFakeMicrophone(),
    audioSession: createFakeAudioSession(),
    watchTransport: createFakeWatchTransport(),
    ...createDevCameraServices(fileStore),
    ...createTestClipServices(fileStore),
    ...createTestPlaybackServices(fileStore),
    ...createTestTranscriptionServices(),
    ...createTestAssistantServices(),
    ...createDevCommandServices(),
  } satisfies Services;
  return { ...services, storage };
}
