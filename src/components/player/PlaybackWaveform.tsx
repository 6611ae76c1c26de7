import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { formatSpokenDuration } from '../../i18n/formatDuration';
import type { PlaybackSource } from '../../playback/PlaybackState';
import { usePlaybackPositionMs, useSourceState } from '../../playback/usePlayback';
import { useRuntime } from '../../RuntimeContext';
import { createStylesHook } from '../../theme/useColors';
import { clampNumber } from '../../utils/clampNumber';
import { getAdjustableProps } from '../getAdjustableProps';
import { useLayoutSize } from '../useLayoutSize';
import { getBarCount } from '../waveform/createBarPath';
import { MarkerFlags } from '../waveform/MarkerFlags';
import { Playhead } from '../waveform/Playhead';
import { WaveformBars } from '../waveform/WaveformBars';

import { computeSeekBars } from './computeSeekBars';
import { LoopRangeOverlay } from './LoopRangeOverlay';
import { useScrubGesture } from './useScrubGesture';

const NO_PEAKS = new Uint8Array();

type Props = {
  source: PlaybackSource;
  /** Undefined while loading. */
  peaks: Uint8Array | undefined;
  markers?: readonly { offsetMs: number }[];
  height: number;
  /** Leaves vertical drags to the list. */
  isInsideList?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The whole of `source` as a seek bar. */
export function PlaybackWaveform(props: Props) {
  const { source, peaks = NO_PEAKS, markers = [], height, isInsideList = false, style } = props;
  const { t } = useTranslation('clipDetail');
  const { playback } = useRuntime();
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const gesture = useScrubGesture(source, width, isInsideList);
  const bars = useMemo(() => computeSeekBars(peaks, getBarCount(width)), [peaks, width]);
  const positionMs = usePlaybackPositionMs(source.id, 1000);
  const range = useSourceState(source.id, (state) => state.range);
  const pointsPerMs = width / Math.max(source.durationMs, 1);

  const stepMs = clampNumber(source.durationMs / 20, 1000, 30_000);
  const adjustableProps = getAdjustableProps({
    label: t('player.position'),
    valueText: t('player.positionValue', {
      position: formatSpokenDuration(positionMs),
      duration: formatSpokenDuration(source.durationMs),
    }),
    fraction: positionMs / Math.max(source.durationMs, 1),
    onAdjust: (direction) => playback.skipSource(source, direction * stepMs),
  });

  return (
    <GestureDetector gesture={gesture} touchAction={isInsideList ? 'pan-y' : 'none'}>
      <View {...adjustableProps} onLayout={onLayout} style={[styles.track, { height }, style]}>
        {range && (
          <LoopRangeOverlay startX={range.startMs * pointsPerMs} endX={range.endMs * pointsPerMs} />
        )}
        <Svg width={width} height={height} style={styles.drawing}>
          <ProgressBars source={source} bars={bars} height={height} />
          <MarkerFlags
            positionsX={markers.map(({ offsetMs }) => offsetMs * pointsPerMs)}
            height={height}
          />
        </Svg>
        <MovingPlayhead sourceId={source.id} pointsPerMs={pointsPerMs} />
      </View>
    </GestureDetector>
  );
}

type ProgressBarsProps = { source: PlaybackSource; bars: Uint8Array; height: number };

/** Renders only when another bar has been played. */
function ProgressBars({ source, bars, height }: ProgressBarsProps) {
  const playedBarCount = useSourceState(source.id, ({ positionMs }) =>
    Math.round((positionMs / Math.max(source.durationMs, 1)) * bars.length),
  );
  return (
    <>
      <WaveformBars bars={bars} height={height} endIndex={playedBarCount} color="tintColor" />
      <WaveformBars
        bars={bars}
        height={height}
        startIndex={playedBarCount}
        color="unplayedBarColor"
      />
    </>
  );
}

/** Renders only when the position has moved by half a point. */
function MovingPlayhead({ sourceId, pointsPerMs }: { sourceId: string; pointsPerMs: number }) {
  const translateX = useSourceState(
    sourceId,
    ({ positionMs }) => Math.round(positionMs * pointsPerMs * 2) / 2,
  );
  return <Playhead style={{ transform: [{ translateX }] }} />;
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: 10, backgroundColor: colors.timelineSurface },
  drawing: { position: 'absolute', pointerEvents: 'none' },
}));
