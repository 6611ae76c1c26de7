import './i18n/i18n';

import { startAssistant } from './assistant/startAssistant';
import { loadEntitlement } from './billing/loadEntitlement';
import { startPurchases } from './billing/startPurchases';
import { startClipLibrary } from './clips/startClipLibrary';
import { createCommands } from './commands/createCommands';
import { startRemoteControl } from './commands/remote/startRemoteControl';
import { startWatchControl } from './commands/watch/startWatchControl';
import { startPermissions } from './permissions/startPermissions';
import { startPlayback } from './playback/startPlayback';
import { startRecording } from './recording/startRecording';
import type { Services } from './services';
import { loadOnboarding } from './settings/loadOnboarding';
import { loadSettings } from './settings/loadSettings';
import { createQueryClient } from './storage/createQueryClient';
import { createDatabase } from './storage/Database';
import { migrateDatabase } from './storage/migrateDatabase';
import { TEMPORARY_DIRECTORY } from './storage/paths';
import { startTranscription } from './transcription/startTranscription';

/** The long-lived objects of the app. They exist outside React, which Android can remount. */
export type Runtime = Awaited<ReturnType<typeof startRuntime>>;

export async function startRuntime(services: Services) {
  const { fileStore, audioSession } = services;
  fileStore.deletePath(TEMPORARY_DIRECTORY);
  fileStore.createDirectory(TEMPORARY_DIRECTORY);
  audioSession.excludeFromBackup(fileStore.getUri(TEMPORARY_DIRECTORY));

  const connection = await services.openSqlConnection();
  await migrateDatabase(connection);
  const database = createDatabase(connection);

  const core = {
    services,
    database,
    queryClient: createQueryClient(database),
    settings: await loadSettings(database, services.deviceLanguage),
    onboarding: await loadOnboarding(services.flagStore),
    entitlement: await loadEntitlement(database),
    permissions: await startPermissions(services.permissionService, services.appLifecycle),
  };
  const purchases = startPurchases(core);
  const clips = await startClipLibrary(core);
  const playback = await startPlayback({ ...core, clips });
  const transcription = await startTranscription({ ...core, clips });
  const assistant = await startAssistant({ ...core, clips, transcription });
  const recording = await startRecording({ ...core, clips, playback });
  const commands = createCommands({ ...core, recording });
  const remoteControl = await startRemoteControl({ ...core, recording, commands });
  startWatchControl({ services, recording, remoteControl });

  return {
    ...core,
    purchases,
    clips,
    playback,
    transcription,
    assistant,
    recording,
    commands,
    remoteControl,
  };
}
