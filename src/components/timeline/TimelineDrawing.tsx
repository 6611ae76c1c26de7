import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { TimeRange } from '../../media/RenderPlan';
import { useColors } from '../../theme/useColors';
import { BAR_WIDTH } from '../waveform/createBarPath';

import type { HandlePair } from './HandlePair';
import type { PeakPyramid } from './PeakPyramid';
import {
  createBoxPath,
  createFadePath,
  createStampPath,
  createWaveformPaths,
  type WaveformLayout,
} from './timelinePaths';
import type { Viewport } from './viewport';

export type TimelineOverlays = {
  markersMs: readonly number[];
  /** Without the cut that has the handles. */
  cuts?: readonly TimeRange[];
  fades?: { audibleRange: TimeRange; fullVolumeRange: TimeRange };
  /** The starts of the joined clips. */
  joinsMs?: readonly number[];
};

type Props = WaveformLayout & {
  width: number;
  pyramid: PeakPyramid;
  viewport: DerivedValue<Viewport>;
  overlays: TimelineOverlays;
  handleKind: HandlePair['kind'] | undefined;
  handleRange: DerivedValue<TimeRange | null>;
};

const FLAG_SHAPE = 'm-0.75 0h10l-3 4.5l3 4.5h-10z';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Computes the paths on the UI thread, so that a pinch, a pan or a drag never waits for React. */
export function TimelineDrawing(props: Props) {
  const { width, height, durationMs, keptRanges, volume, pyramid, viewport } = props;
  const { handleKind, handleRange } = props;
  const { markersMs, cuts = [], fades, joinsMs = [] } = props.overlays;
  const colors = useColors();

  // A worklet copies a captured array whenever it is recreated; a shared value is copied once.
  const sharedPyramid = useDerivedValue(() => pyramid);
  const waveformPaths = useDerivedValue(() =>
    createWaveformPaths(sharedPyramid.get(), viewport.get(), {
      durationMs,
      keptRanges,
      height,
      volume,
    }),
  );
  const overlayPaths = useDerivedValue(() => {
    const current = viewport.get();
    const range = handleRange.get();
    const draggedRanges = range ? [range] : [];
    const fullRange = handleKind === 'fade' ? range : fades?.fullVolumeRange;
    return {
      cuts: createBoxPath(current, cuts, -2, height + 2),
      frame: handleKind === 'fade' ? '' : createBoxPath(current, draggedRanges, 1, height - 1),
      fades:
        fades && fullRange
          ? createFadePath(current, fades.audibleRange.startMs, fullRange.startMs, height) +
            createFadePath(current, fades.audibleRange.endMs, fullRange.endMs, height)
          : '',
      joins: createStampPath(current, joinsMs, `v${height}`),
      markerTicks: createStampPath(current, markersMs, `v${height}`),
      markerFlags: createStampPath(current, markersMs, FLAG_SHAPE),
    };
  });

  const bars = { paths: waveformPaths, strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  const frameColor = handleKind === 'cut' ? colors.destructiveColor : colors.trimHandleColor;
  return (
    <Svg width={width} height={height} style={styles.drawing}>
      <Layer {...bars} name="removedPath" stroke={colors.unplayedBarColor} />
      <Layer {...bars} name="keptPath" stroke={colors.tintColor} />
      <Layer paths={overlayPaths} name="frame" {...getAreaProps(frameColor, 0.1)} strokeWidth={2} />
      <Layer paths={overlayPaths} name="cuts" {...getAreaProps(colors.destructiveColor, 0.16)} />
      <Layer paths={overlayPaths} name="fades" {...getAreaProps(colors.tintColor, 0.14)} />
      <Layer
        paths={overlayPaths}
        name="joins"
        stroke={colors.secondaryLabelColor}
        strokeDasharray="4 4"
      />
      <Layer
        paths={overlayPaths}
        name="markerTicks"
        stroke={colors.markerColor}
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
      <Layer paths={overlayPaths} name="markerFlags" fill={colors.markerColor} />
    </Svg>
  );
}

function getAreaProps(color: string, fillOpacity: number): PathProps {
  return { fill: color, fillOpacity, stroke: color, strokeWidth: 1.5 };
}

type LayerProps<Paths> = Omit<PathProps, 'name'> & {
  paths: DerivedValue<Paths>;
  name: keyof Paths;
};

function Layer<Paths extends Record<keyof Paths, string>>(props: LayerProps<Paths>) {
  const { paths, name, ...pathProps } = props;
  const animatedProps = useAnimatedProps<PathProps>(() => ({ d: paths.get()[name] }));
  return <AnimatedPath fill="none" {...pathProps} animatedProps={animatedProps} />;
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
