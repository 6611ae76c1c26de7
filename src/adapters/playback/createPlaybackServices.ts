import type { PlaybackServices } from '../../playback/PlaybackServices';
import type { FileStore } from '../../storage/FileStore';

import { configurePlaybackSession, createExpoAudioPlayer } from './createExpoAudioPlayer';
import { createExpoVideoPlayer } from './createExpoVideoPlayer';
import { ExpoVideoView } from './ExpoVideoView';

export function createPlaybackServices(fileStore: FileStore): PlaybackServices {
  return {
    createPlayer: (path, type, listener) => {
      const createPlayer = type === 'video' ? createExpoVideoPlayer : createExpoAudioPlayer;
      return createPlayer(fileStore.getUri(path), listener);
    },
    configurePlaybackSession,
    VideoView: ExpoVideoView,
  };
}
