import { createCommonServices } from '../src/adapters/createCommonServices';
import type { Services } from '../src/services';

import { createDevAssistantServices } from './fakes/assistant/createDevAssistantServices';
import { createDevCameraServices } from './fakes/camera/createDevCameraServices';
import { createDevClipServices } from './fakes/clips/createDevClipServices';
import { createDevCommandServices } from './fakes/commands/createDevCommandServices';
import { createFakeAppLifecycle } from './fakes/FakeAppLifecycle';
import { createFakeAudioSession } from './fakes/FakeAudioSession';
import { createFakeBilling } from './fakes/FakeBilling';
import { createFakePermissionService } from './fakes/FakePermissionService';
import { createBrowserMediaEngine } from './fakes/media/createBrowserMediaEngine';
import type { MemoryFileStore } from './fakes/MemoryFileStore';
import { createDevPlaybackServices } from './fakes/playback/createDevPlaybackServices';
import { createBrowserMicrophone } from './fakes/recording/createBrowserMicrophone';
import { createDevTranscriptionServices } from './fakes/transcription/createDevTranscriptionServices';
import { createFakeWatchTransport } from './fakes/watch/FakeWatchTransport';

/** Survives a reload, as a store account does. */
const browserStoreAccount = {
  get ownsPremium() {
    return localStorage.getItem('ownsPremium') === 'true';
  },
  set ownsPremium(value) {
    localStorage.setItem('ownsPremium', String(value));
  },
};

export type DevServices = ReturnType<typeof createDevServices>;

export function createDevServices(fileStore: MemoryFileStore) {
  return {
    ...createCommonServices(),
    fileStore,
    appLifecycle: createFakeAppLifecycle(),
    permissionService: createFakePermissionService(),
    mediaEngine: createBrowserMediaEngine(fileStore),
    billing: createFakeBilling(browserStoreAccount),
    microphone: createBrowserMicrophone(),
    audioSession: createFakeAudioSession(),
    watchTransport: createFakeWatchTransport(),
    ...createDevCameraServices(fileStore),
    ...createDevClipServices(fileStore),
    ...createDevPlaybackServices(fileStore),
    ...createDevTranscriptionServices(),
    ...createDevAssistantServices(),
    ...createDevCommandServices(),
  } satisfies Services;
}
