import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import type { TimeRange } from '../../media/RenderPlan';
import { SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';
import { clampNumber } from '../../utils/clampNumber';
import { getAdjustableProps } from '../getAdjustableProps';
import { useLayoutSize } from '../useLayoutSize';
import { Playhead } from '../waveform/Playhead';

import { RANGE_EDGES, TIME_STEP_MS, type HandlePair } from './HandlePair';
import { createPeakPyramid } from './PeakPyramid';
import { TimelineDrawing, type TimelineOverlays } from './TimelineDrawing';
import { TimelineHandle } from './TimelineHandle';
import { TimelineOverview } from './TimelineOverview';
import { TimelineRuler } from './TimelineRuler';
import { useAutoScroll } from './useAutoScroll';
import { useTimelineGestures } from './useTimelineGestures';
import { useViewport } from './useViewport';
import { convertTimeToClampedX, getAdjustmentStepMs, type Viewport } from './viewport';

type Props = {
  /** Supplies the playhead, and receives taps and scrubs. */
  preview: PreviewPlayer;
  /** In the format of `media/peaks.ts`. Keep its identity stable: a change rebuilds the pyramid. */
  peaks: Uint8Array;
  durationMs: number;
  /** Drawn in the accent color. Disjoint and in ascending order. */
  keptRanges: readonly TimeRange[];
  handles: HandlePair | null;
  overlays: TimelineOverlays;
  /** The linear gain to draw the bars with. */
  volume?: number;
  /** The time that the ruler labels as zero. */
  rulerOriginMs?: number;
  /** Defaults to the whole timeline. */
  initialVisibleRange?: TimeRange;
  /** Returns a time as a screen reader speaks it. */
  describeTime: (timeMs: number) => string;
};

/** A zoomable waveform with handles, playhead, ruler and overview. It fills the free height. */
export function Timeline(props: Props) {
  const { preview, peaks, durationMs, keptRanges, handles, overlays, describeTime } = props;
  const { volume = 1, rulerOriginMs = 0, initialVisibleRange } = props;
  const styles = useStyles();
  const { width, height, onLayout } = useLayoutSize();
  const pyramid = useMemo(() => createPeakPyramid(peaks), [peaks]);
  const viewportControl = useViewport(durationMs, width, initialVisibleRange);
  const { viewport } = viewportControl;
  const interaction = useTimelineGestures({ durationMs, viewportControl, handles, preview });
  const { gesture, handleRange, playheadMs } = interaction;
  useAutoScroll(viewportControl, interaction);
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertTimeToClampedX(viewport.get(), playheadMs.get()) }],
  }));

  const timeProps = { viewport, durationMs, describeTime };
  const waveformProps = { pyramid, durationMs, keptRanges };
  return (
    <View style={styles.timeline}>
      <GestureDetector gesture={gesture}>
        <View testID="timeline" collapsable={false} onLayout={onLayout} style={styles.track}>
          <PositionAdjuster {...timeProps} preview={preview} />
          <TimelineDrawing
            {...waveformProps}
            width={width}
            height={height}
            volume={volume}
            viewport={viewport}
            overlays={overlays}
            handleKind={handles?.kind}
            handleRange={handleRange}
          />
          {handles &&
            RANGE_EDGES.map((edge) => (
              <TimelineHandle
                key={edge}
                {...timeProps}
                edge={edge}
                handles={handles}
                handleRange={handleRange}
              />
            ))}
          <Playhead style={playheadStyle} />
        </View>
      </GestureDetector>
      <TimelineRuler viewport={viewport} durationMs={durationMs} originMs={rulerOriginMs} />
      <TimelineOverview
        {...waveformProps}
        viewportControl={viewportControl}
        playheadMs={playheadMs}
        describeTime={describeTime}
      />
    </View>
  );
}

type AdjusterProps = Pick<Props, 'preview' | 'durationMs' | 'describeTime'> & {
  viewport: DerivedValue<Viewport>;
};

/** The playhead for screen readers. A separate component, since it renders during playback. */
function PositionAdjuster({ preview, viewport, durationMs, describeTime }: AdjusterProps) {
  const { t } = useTranslation('editor');
  const positionMs = useStore(preview.store, (state) => {
    const resolutionMs = state.status === 'playing' ? 1000 : TIME_STEP_MS;
    return Math.round(state.positionMs / resolutionMs) * resolutionMs;
  });

  function adjustPosition(direction: number): void {
    const adjustedMs = positionMs + direction * getAdjustmentStepMs(viewport.get());
    preview.seekPreview(clampNumber(adjustedMs, 0, durationMs));
  }

  return (
    <View
      {...getAdjustableProps({
        label: t('timeline.playhead'),
        valueText: describeTime(positionMs),
        fraction: Math.min(1, positionMs / durationMs),
        onAdjust: adjustPosition,
      })}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  timeline: {
    flexGrow: 1,
    // Keeps the outermost handles away from the edges, where a drag is Android's back gesture.
    marginHorizontal: Platform.OS === 'android' ? SCREEN_PADDING : 0,
    // Keeps the playhead's upper cap inside the clipped area.
    paddingTop: 4,
    overflow: 'hidden',
  },
  track: { flexGrow: 1, minHeight: 72, backgroundColor: colors.timelineSurface },
}));
