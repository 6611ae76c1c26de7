import {
  configurePlaybackSession,
  createExpoAudioPlayer,
} from '../../../src/adapters/playback/createExpoAudioPlayer';
import type { PlaybackServices } from '../../../src/playback/PlaybackServices';
import type { MemoryFileStore } from '../MemoryFileStore';

import { FakeVideoView } from './FakeVideoView';

/** The preview's video files contain only WAV audio, so the audio player plays both types. */
export function createDevPlaybackServices(fileStore: MemoryFileStore): PlaybackServices {
  return {
    createPlayer: (path, _type, listener) =>
      createExpoAudioPlayer(fileStore.getUri(path), listener),
    configurePlaybackSession,
    VideoView: FakeVideoView,
  };
}
