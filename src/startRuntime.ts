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
import { prepareDirectories } from './prepareDirectories';
import { startRecording } from './recording/startRecording';
import type { Services } from './services';
import { loadOnboarding } from './settings/loadOnboarding';
import { loadSettings } from './settings/loadSettings';
import { createQueryClient } from './storage/createQueryClient';
import { createDatabase } from './storage/Database';
import { migrateDatabase } from './storage/migrateDatabase';
import { startTranscription } from './transcription/startTranscription';

/** The long-lived objects of the app. They exist outside React, which Android can remount. */
export type Runtime = Awaited<ReturnType<typeof startRuntime>>;

export async function startRuntime(services: Services) {
  prepareDirectories(services);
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
  };
  const clips = await startClipLibrary(core);
  const playback = await startPlayback({ ...core, clips });
  const recording = await startRecording({ ...core, clips, playback });

  // A failed start is retried on the same services. So nothing subscribes to a service before the
  // last read of `startRecording`, and nothing from here on rejects.
  const permissions = await startPermissions(services.permissionService, services.appLifecycle);
  const purchases = startPurchases(core);
  const transcription = await startTranscription({ ...core, clips, permissions });
  const assistant = startAssistant({ ...core, clips, transcription });
  const commands = createCommands({ ...core, permissions, recording });
  services.appLifecycle.addStateListener(clips.deleteExpiredCopies);
  const remoteControl = startRemoteControl({ ...core, recording, commands });
  startWatchControl({ services, recording, remoteControl });

  return {
    ...core,
    permissions,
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
