import type { PlaybackSource } from '../../playback/PlaybackState';
import { usePlaybackStatus } from '../../playback/usePlayback';
import { useRuntime } from '../../RuntimeContext';
import { TransportControls } from '../TransportControls';

type Props = { source: PlaybackSource };

export function PlaybackTransport({ source }: Props) {
  const { playback } = useRuntime();
  return (
    <TransportControls
      isPlaying={usePlaybackStatus(source.id) === 'playing'}
      onTogglePlayback={() => playback.togglePlayback(source)}
      onSkip={(offsetMs) => playback.skipSource(source, offsetMs)}
    />
  );
}
