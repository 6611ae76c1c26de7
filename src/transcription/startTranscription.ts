import type { ClipLibrary } from '../clips/startClipLibrary';
import type { Permissions } from '../permissions/startPermissions';
import type { SettingsRepository } from '../settings/loadSettings';

import { createTranscriptionQueue } from './TranscriptionQueue';
import type { TranscriptionServices } from './TranscriptionServices';

type Dependencies = {
  services: TranscriptionServices;
  clips: ClipLibrary;
  settings: SettingsRepository;
  permissions: Permissions;
};

export type Transcription = Awaited<ReturnType<typeof startTranscription>>;

export async function startTranscription(dependencies: Dependencies) {
  const { clips, settings, permissions } = dependencies;
  const { enqueueClip, resolveInterruptedJobs, ...queue } = createTranscriptionQueue(dependencies);
  await resolveInterruptedJobs();

  clips.addClipDeletedListener(queue.cancelJob);
  clips.addClipAddedListener((clip) => {
    // A clip can be saved hands-free, where no permission prompt can appear.
    const isPermitted = permissions.store.getState().speech === 'granted';
    const isEnabled = settings.store.getState().transcribeNewClips;
    if (isEnabled && isPermitted && clip.transcriptStatus === 'none') {
      void enqueueClip(clip.id, { isAutomatic: true });
    }
  });

  return {
    ...queue,
    /** Asks for the speech permission if needed, and resolves after the result is stored. */
    transcribeClip: async (clipId: string) =>
      (await permissions.ensurePermission('speech')) ? enqueueClip(clipId) : 'permissionDenied',
  };
}
