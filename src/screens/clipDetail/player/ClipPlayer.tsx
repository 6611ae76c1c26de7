import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '../../../clips/Clip';
import { useClipPeaks, useMarkers } from '../../../clips/clipQueries';
import { PlaybackFailureBanner } from '../../../components/player/PlaybackFailureBanner';
import { PlaybackTimeLabels } from '../../../components/player/PlaybackTimeLabels';
import { PlaybackTransport } from '../../../components/player/PlaybackTransport';
import { PlaybackWaveform } from '../../../components/player/PlaybackWaveform';
import { SpeakerHint } from '../../../components/player/SpeakerHint';
import { VideoFrame } from '../../../components/player/VideoFrame';
import { getClipSource } from '../../../playback/PlaybackState';
import { useRuntime } from '../../../RuntimeContext';
import { SCREEN_PADDING } from '../../../theme/tokens';
import type { ClipLayout } from '../getClipLayout';

import { LoopButton, LoopRangeControls } from './LoopControls';
import { SpeedButton } from './SpeedButton';

type Props = { clip: Clip; startMs: number | undefined; layout: ClipLayout };

export function ClipPlayer({ clip, startMs, layout }: Props) {
  const { playback } = useRuntime();
  const { data: peaks } = useClipPeaks(clip.id);
  const { data: markers } = useMarkers(clip.id);
  const source = getClipSource(clip);
  const { videoHeight, waveformHeight } = layout;

  const seekClip = useEffectEvent((positionMs: number) => playback.seekSource(source, positionMs));
  useEffect(() => {
    if (startMs !== undefined) seekClip(startMs);
  }, [startMs]);

  return (
    <View style={styles.player}>
      {clip.type === 'video' && (
        // Stays mounted at a height of 0: rotating in full screen can select the compact layout.
        <View
          collapsable={false}
          aria-hidden={videoHeight === 0}
          style={videoHeight > 0 && styles.video}
        >
          <VideoFrame
            source={source}
            thumbnailPath={clip.thumbnailPath}
            style={{ height: videoHeight }}
          />
        </View>
      )}
      {waveformHeight > 0 && (
        <>
          <PlaybackWaveform
            source={source}
            peaks={peaks}
            markers={markers}
            height={waveformHeight}
          />
          <PlaybackTimeLabels source={source} />
        </>
      )}
      <View style={styles.controls}>
        <View style={styles.leadingControl}>
          <SpeedButton source={source} />
        </View>
        <PlaybackTransport source={source} />
        <View style={styles.trailingControl}>
          <LoopButton source={source} />
        </View>
      </View>
      {waveformHeight > 0 && <LoopRangeControls source={source} />}
      <PlaybackFailureBanner source={source} style={styles.notice} />
      <SpeakerHint style={styles.notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: SCREEN_PADDING },
  video: { marginBottom: 10 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  leadingControl: { flex: 1, alignItems: 'flex-start' },
  trailingControl: { flex: 1, alignItems: 'flex-end' },
  notice: { marginVertical: 4 },
});
