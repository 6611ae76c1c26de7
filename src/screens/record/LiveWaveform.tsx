import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useLayoutSize } from '../../components/useLayoutSize';
import { BAR_PITCH, getBarCount } from '../../components/waveform/createBarPath';
import { MarkerFlags } from '../../components/waveform/MarkerFlags';
import { Playhead } from '../../components/waveform/Playhead';
import { WaveformBars } from '../../components/waveform/WaveformBars';
import { PEAK_INTERVAL_MS } from '../../media/peaks';
import type { BufferWaveform } from '../../recording/LiveBuffer';
import { useRecentWaveform } from '../../recording/useLiveBuffer';

const PLAYHEAD_INSET = 52;
/** Slightly longer than the interval between microphone buffers, so that the motion never stops. */
const SCROLL_DURATION_MS = 140;
const OVERSCAN_BAR_COUNT = 8;
/** Coordinates restart after this many bars, which keeps them exact in single precision. */
const BARS_PER_ORIGIN = 20_000;

export function LiveWaveform() {
  const { t } = useTranslation('record');
  const waveform = useRecentWaveform();
  const { width, height, onLayout } = useLayoutSize();
  const playheadX = Math.max(width - PLAYHEAD_INSET, 0);
  const endIndex = waveform.firstPeakIndex + waveform.peaks.length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('liveWaveform')}
      onLayout={onLayout}
      style={StyleSheet.absoluteFill}
    >
      <View style={{ width: playheadX, height, overflow: 'hidden' }}>
        <ScrollingBars
          key={Math.floor(endIndex / BARS_PER_ORIGIN)}
          waveform={waveform}
          endX={(endIndex % BARS_PER_ORIGIN) * BAR_PITCH}
          width={playheadX}
          height={height}
        />
      </View>
      <Playhead color="recordingColor" style={{ left: playheadX }} />
    </View>
  );
}

type ScrollingBarsProps = { waveform: BufferWaveform; endX: number; width: number; height: number };

/** React gives each bar a fixed x on a strip, and the UI thread slides the strip. */
function ScrollingBars({ waveform, endX, width, height }: ScrollingBarsProps) {
  const { peaks, markers } = waveform;
  const scrollX = useSharedValue(endX);
  useEffect(() => {
    scrollX.set(withTiming(endX, { duration: SCROLL_DURATION_MS, easing: Easing.linear }));
  }, [endX, scrollX]);
  const stripStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const barCount = getBarCount(width) + OVERSCAN_BAR_COUNT;
  const drawingWidth = barCount * BAR_PITCH;
  const offsetX = drawingWidth - peaks.length * BAR_PITCH;

  return (
    <Animated.View style={[styles.strip, { left: width + endX - drawingWidth }, stripStyle]}>
      <Svg width={drawingWidth} height={height}>
        <WaveformBars
          bars={peaks}
          color="recordingColor"
          height={height}
          offsetX={offsetX}
          startIndex={Math.max(peaks.length - barCount, 0)}
        />
        <MarkerFlags
          positionsX={markers.map(
            ({ offsetMs }) => offsetX + (offsetMs / PEAK_INTERVAL_MS) * BAR_PITCH,
          )}
          height={height}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ strip: { position: 'absolute', top: 0 } });
