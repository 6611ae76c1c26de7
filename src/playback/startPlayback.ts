import type { ClipLibrary } from '../clips/startClipLibrary';
import type { Database } from '../storage/Database';

import { PlaybackController } from './PlaybackController';
import type { PlaybackServices } from './PlaybackServices';
import { startSessionCoordinator } from './startSessionCoordinator';

type Dependencies = {
  services: PlaybackServices & { audioSession: { isSpeakerOutput: () => boolean } };
  database: Database;
  clips: Pick<ClipLibrary, 'getClip' | 'addClipDeletedListener'>;
};

export type Playback = Awaited<ReturnType<typeof startPlayback>>;

export async function startPlayback({ services, database, clips }: Dependencies) {
  const controller = new PlaybackController(services.createPlayer);
  const { store } = controller;
  const { setCaptureActive } = await startSessionCoordinator(store, services);

  async function refreshClipTitle(): Promise<void> {
    const { source } = store.getState();
    if (source?.clipTitle === undefined) return;
    // After a failed read, the lock screen keeps the previous title.
    const clip = await clips.getClip(source.id).catch(() => null);
    if (clip && clip.title !== source.clipTitle && store.getState().source === source) {
      store.setState({ source: { ...source, clipTitle: clip.title } });
    }
  }

  clips.addClipDeletedListener(controller.unloadSource);
  database.addChangeListener((changedTables) => {
    if (changedTables.includes('clips')) void refreshClipTitle();
  });

  return Object.assign(controller, { setCaptureActive });
}
