import type { PlaybackServices } from '../../playback/PlaybackServices';
import type { FileStore } from '../../storage/FileStore';

export function createPlaybackServices(_fileStore: FileStore): PlaybackServices {
  return {};
}
