import type { Services } from '../services';

import { createAssistantServices } from './assistant/createAssistantServices';
import { createAudioSession } from './audio/createAudioSession';
import { createMicrophone } from './audio/createMicrophone';
import { createCameraServices } from './camera/createCameraServices';
import { createClipServices } from './clips/createClipServices';
import { createCommandServices } from './commands/createCommandServices';
import { createAppLifecycle } from './createAppLifecycle';
import { createBilling } from './createBilling';
import { createCommonServices } from './createCommonServices';
import { createFileStore } from './createFileStore';
import { createPermissionService } from './createPermissionService';
import { createNativeMediaEngine } from './media/createNativeMediaEngine';
import { createPlaybackServices } from './playback/createPlaybackServices';
import { createTranscriptionServices } from './transcription/createTranscriptionServices';
import { createWatchTransport } from './watch/createWatchTransport';

export function createNativeServices(): Services {
  const commonServices = createCommonServices();
  const fileStore = createFileStore();
  const mediaEngine = createNativeMediaEngine(fileStore, commonServices.createId);
  return {
    ...commonServices,
    fileStore,
    mediaEngine,
    appLifecycle: createAppLifecycle(),
    permissionService: createPermissionService(),
    billing: createBilling(),
    microphone: createMicrophone(),
    audioSession: createAudioSession(),
    watchTransport: createWatchTransport(),
    ...createCameraServices(),
    ...createClipServices(),
    ...createPlaybackServices(fileStore),
    ...createTranscriptionServices(fileStore, mediaEngine),
    ...createAssistantServices(),
    ...createCommandServices(),
  };
}
