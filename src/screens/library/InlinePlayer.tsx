import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../clips/Clip';
import { useClipPeaks, useMarkers } from '../../clips/clipQueries';
import { PlaybackFailureBanner } from '../../components/player/PlaybackFailureBanner';
import { PlaybackTimeLabels } from '../../components/player/PlaybackTimeLabels';
import { PlaybackTransport } from '../../components/player/PlaybackTransport';
import { PlaybackWaveform } from '../../components/player/PlaybackWaveform';
import { SpeakerHint } from '../../components/player/SpeakerHint';
import { VideoFrame } from '../../components/player/VideoFrame';
import { getClipSource } from '../../playback/PlaybackState';
import { SCREEN_PADDING } from '../../theme/tokens';

type Props = { clip: Clip };

export function InlinePlayer({ clip }: Props) {
  const { data: peaks } = useClipPeaks(clip.id);
  const { data: markers } = useMarkers(clip.id);
  // On Android a player draws into one view only, and Clip Detail has its own.
  const isFocused = useIsFocused();
  const source = getClipSource(clip);
  const isVideo = clip.type === 'video';

  return (
    <View style={styles.player}>
      {isVideo && (
        <View style={styles.videoArea}>
          {isFocused && (
            <VideoFrame
              source={source}
              thumbnailPath={clip.thumbnailPath}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
      <View>
        <PlaybackWaveform
          isInsideList
          source={source}
          peaks={peaks}
          markers={markers}
          height={isVideo ? 44 : 64}
          style={styles.waveform}
        />
        <View style={styles.transport}>
          <View style={StyleSheet.absoluteFill}>
            <PlaybackTimeLabels source={source} />
          </View>
          <PlaybackTransport source={source} />
        </View>
      </View>
      <PlaybackFailureBanner source={source} />
      <SpeakerHint />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: SCREEN_PADDING, paddingTop: 3, paddingBottom: 10, gap: 10 },
  videoArea: { aspectRatio: 16 / 9 },
  transport: { paddingTop: 4, marginBottom: -6 },
  waveform: { borderRadius: 8 },
});
