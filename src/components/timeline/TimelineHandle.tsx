import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { TimeRange } from '../../media/RenderPlan';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';
import { getAdjustableProps } from '../getAdjustableProps';

import { HANDLE_WIDTH, snapTime, type HandlePair, type RangeEdge } from './HandlePair';
import { convertTimeToClampedX, getAdjustmentStepMs, type Viewport } from './viewport';

type Props = {
  edge: RangeEdge;
  handles: HandlePair;
  handleRange: DerivedValue<TimeRange | null>;
  viewport: DerivedValue<Viewport>;
  durationMs: number;
  describeTime: (timeMs: number) => string;
};

const KNOB_SIZE = 24;
const FOCUS_WIDTH = 44;

/** Only drawn and announced: the timeline's gesture finds and drags it. */
export function TimelineHandle(props: Props) {
  const { edge, handles, handleRange, viewport, durationMs, describeTime } = props;
  const styles = useStyles();
  const timeMs = handles.range[edge];
  const isStart = edge === 'startMs';
  const outwardOffset = handles.kind === 'fade' ? 0 : ((isStart ? -1 : 1) * HANDLE_WIDTH) / 2;
  const positionStyle = useAnimatedStyle(() => {
    const x = convertTimeToClampedX(viewport.get(), handleRange.get()?.[edge] ?? 0);
    return { transform: [{ translateX: x + outwardOffset }] };
  });

  function adjustTime(direction: number): void {
    const adjustedMs = timeMs + direction * getAdjustmentStepMs(viewport.get());
    handles.onCommit(edge, snapTime(adjustedMs, handles.limits[edge]));
  }

  return (
    <Animated.View
      {...getAdjustableProps({
        label: handles.labels[edge],
        valueText: describeTime(timeMs),
        fraction: timeMs / durationMs,
        onAdjust: adjustTime,
      })}
      style={[styles.target, positionStyle]}
    >
      {handles.kind === 'fade' ? (
        <View style={styles.knob} />
      ) : (
        <View
          style={[
            styles.bar,
            isStart ? styles.startBar : styles.endBar,
            handles.kind === 'cut' && styles.cutBar,
          ]}
        >
          <View style={[styles.grip, handles.kind === 'cut' && styles.cutGrip]} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -FOCUS_WIDTH / 2,
    width: FOCUS_WIDTH,
    alignItems: 'center',
  },
  bar: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.trimHandleColor,
  },
  startBar: { borderTopLeftRadius: 7, borderBottomLeftRadius: 7 },
  endBar: { borderTopRightRadius: 7, borderBottomRightRadius: 7 },
  cutBar: { backgroundColor: colors.destructiveColor },
  grip: { width: 3, height: 24, borderRadius: 2, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  cutGrip: { backgroundColor: colors.inverseLabelColor },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginTop: 2,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.inverseLabelColor,
    backgroundColor: colors.tintColor,
    boxShadow: FLOATING_SHADOW,
  },
}));
