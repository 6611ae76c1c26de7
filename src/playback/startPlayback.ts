import type { Database } from '../storage/Database';
import { PlaybackController } from './PlaybackController';
import type { PlaybackServices } from './PlaybackServices';
import { startSessionCoordinator } from './startSessionCoordinator';

type Dependencies = {
  services: PlaybackServices & { audioSession: { isSpeakerOutput: () => boolean } };
  database: Database;
  clips: object;
};

export type Playback = Awaited<ReturnType<typeof startPlayback>>;

export async function startPlayback({ services, database }: Dependencies) {
  const controller = new PlaybackController(services.createPlayer);
  const { setCaptureActive } = await startSessionCoordinator(controller.store, services);

  async function refreshLoadedClip(): Promise<void> {
    const { source } = controller.store.getState();
    if (source?.clipTitle === undefined) return;
    const [clip] = await database.readRows<{ title: string }>(
      'SELECT title FROM clips WHERE id = ?',
      [source.id],
    );
    if (!clip) return controller.unloadSource(source.id);
    if (controller.store.getState().source === source && clip.title !== source.clipTitle) {
      controller.store.setState({ source: { ...source, clipTitle: clip.title } });
    }
  }

  database.addChangeListener((changedTables) => {
    if (changedTables.includes('clips')) void refreshLoadedClip();
  });

  return Object.assign(controller, { setCaptureActive });
}
