import { createElement } from 'react';
import { View } from 'react-native';

import type { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import type { ClipType } from '../../../src/clips/Clip';
import type { PlayerListener, VideoViewProps } from '../../../src/playback/PlaybackServices';

import { FakePlayer } from './FakePlayer';

export function createTestPlaybackServices(fileStore: MemoryFileStore) {
  const players: FakePlayer[] = [];
  return {
    createPlayer: (path: string, type: ClipType, listener: PlayerListener) => {
      const player = new FakePlayer(path, type, listener, fileStore.getFileSize(path) !== null);
      players.push(player);
      return player;
    },
    configurePlaybackSession: jest.fn(async (): Promise<void> => undefined),
    VideoView: ({ isFullScreen }: VideoViewProps) =>
      createElement(View, { testID: isFullScreen ? 'full-screen-video' : 'inline-video' }),
    /** Every player created so far, oldest first. */
    players,
    getLatestPlayer: () => players[players.length - 1],
  };
}
