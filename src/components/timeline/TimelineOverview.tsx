import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { TimeRange } from '../../media/RenderPlan';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStylesHook, useColors } from '../../theme/useColors';
import { clampNumber } from '../../utils/clampNumber';
import { getAdjustableProps } from '../getAdjustableProps';
import { IconButton } from '../IconButton';
import type { IconSymbol } from '../icons';
import { useLayoutSize } from '../useLayoutSize';
import { BAR_WIDTH } from '../waveform/createBarPath';

import type { PeakPyramid } from './PeakPyramid';
import { createWaveformPaths } from './timelinePaths';
import { useMirroredValue } from './useMirroredValue';
import type { ViewportControl } from './useViewport';
import { isTimeVisible, MINIMUM_VISIBLE_MS, TIMELINE_INSET } from './viewport';

type Props = {
  pyramid: PeakPyramid;
  durationMs: number;
  keptRanges: readonly TimeRange[];
  viewportControl: ViewportControl;
  playheadMs: DerivedValue<number>;
  describeTime: (timeMs: number) => string;
};

const STRIP_HEIGHT = 32;
const MINIMUM_FRAME_WIDTH = 8;
const ZOOM_STEP = 2;
const ZOOM_IN_ICON: IconSymbol = { ios: 'plus.magnifyingglass', android: 'zoom_in' };
const ZOOM_OUT_ICON: IconSymbol = { ios: 'minus.magnifyingglass', android: 'zoom_out' };

/** The whole timeline with a draggable frame around the visible part, between the zoom buttons. */
export function TimelineOverview(props: Props) {
  const { pyramid, durationMs, keptRanges, playheadMs, describeTime } = props;
  const { viewport, zoomBy, scrollToTime } = props.viewportControl;
  const { t } = useTranslation('editor');
  const colors = useColors();
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();

  const { canZoomIn, canZoomOut, startFraction } = useMirroredValue(
    useDerivedValue(() => {
      const { startMs, visibleMs } = viewport.get();
      return {
        canZoomIn: visibleMs > MINIMUM_VISIBLE_MS,
        canZoomOut: visibleMs < durationMs,
        startFraction: Math.round((startMs / durationMs) * 100) / 100,
      };
    }),
    { canZoomIn: true, canZoomOut: false, startFraction: 0 },
  );
  const frameStyle = useAnimatedStyle(() => {
    const { startMs, visibleMs } = viewport.get();
    const frameWidth = Math.max(MINIMUM_FRAME_WIDTH, (visibleMs / durationMs) * width);
    const translateX = clampNumber((startMs / durationMs) * width, 0, width - frameWidth);
    return { width: frameWidth, transform: [{ translateX }] };
  });

  const centerOnTouch = ({ x }: { x: number }) => {
    'worklet';
    scrollToTime((x / width) * durationMs, 0.5);
  };
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-4, 4]).onUpdate(centerOnTouch),
    Gesture.Tap().onStart(centerOnTouch),
  );

  function zoomAtPlayhead(scale: number): void {
    const current = viewport.get();
    const isPlayheadVisible = isTimeVisible(current, playheadMs.get());
    zoomBy(scale, isPlayheadVisible ? playheadMs.get() : current.startMs + current.visibleMs / 2);
  }

  const { keptPath, removedPath } = createWaveformPaths(
    pyramid,
    { startMs: 0, visibleMs: durationMs, width: width + 2 * TIMELINE_INSET },
    { durationMs, keptRanges, height: STRIP_HEIGHT, volume: 1 },
  );
  return (
    <View style={styles.row}>
      <IconButton
        label={t('timeline.zoomOut')}
        icon={ZOOM_OUT_ICON}
        disabled={!canZoomOut}
        onPress={() => zoomAtPlayhead(1 / ZOOM_STEP)}
      />
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps({
            label: t('timeline.overview'),
            valueText: describeTime(startFraction * durationMs),
            fraction: startFraction,
            onAdjust: (direction) => scrollToTime(viewport.get().startMs, -direction / 2),
          })}
          collapsable={false}
          onLayout={onLayout}
          style={styles.target}
        >
          <View style={styles.strip}>
            <Svg width={width} height={STRIP_HEIGHT}>
              <G
                transform={`translate(${-TIMELINE_INSET})`}
                strokeWidth={BAR_WIDTH}
                strokeLinecap="round"
              >
                <Path d={removedPath} stroke={colors.unplayedBarColor} />
                <Path d={keptPath} stroke={colors.tintColor} />
              </G>
            </Svg>
            {canZoomOut && <Animated.View style={[styles.frame, frameStyle]} />}
          </View>
        </View>
      </GestureDetector>
      <IconButton
        label={t('timeline.zoomIn')}
        icon={ZOOM_IN_ICON}
        disabled={!canZoomIn}
        onPress={() => zoomAtPlayhead(ZOOM_STEP)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: 8, flexDirection: 'row', alignItems: 'center', gap: 2 },
  target: { flex: 1, minWidth: 0, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  strip: {
    height: STRIP_HEIGHT,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.timelineSurface,
    pointerEvents: 'none',
  },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.secondaryLabelColor,
  },
}));
