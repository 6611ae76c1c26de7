import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createStylesHook } from '../theme/useColors';
import { clampNumber } from '../utils/clampNumber';

import { getAdjustableProps } from './getAdjustableProps';
import { playHaptic } from './playHaptic';
import { useDragDraft } from './useDragDraft';
import { useLayoutSize } from './useLayoutSize';

type Props = {
  label: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  /** An integer, so that values are exact. */
  step: number;
  /** A drag snaps to it, with a haptic. */
  defaultValue: number;
  /** Called repeatedly during a drag. */
  onDrag: (value: number) => void;
  /** Called at the end of a drag, and for a tap or a screen reader's adjustment. */
  onCommit: (value: number) => void;
};

const THUMB_SIZE = 28;
const SNAP_DISTANCE = 6;

export function Slider(props: Props) {
  const { label, value, valueText, minimum, maximum, step, defaultValue, onDrag, onCommit } = props;
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const trackWidth = Math.max(1, width - THUMB_SIZE);
  const pointsPerUnit = trackWidth / (maximum - minimum);
  const defaultX = (defaultValue - minimum) * pointsPerUnit;

  const getValueAtX = (touchX: number) => {
    'worklet';
    const x = touchX - THUMB_SIZE / 2;
    if (Math.abs(x - defaultX) <= SNAP_DISTANCE) return defaultValue;
    return clampNumber(minimum + Math.round(x / pointsPerUnit / step) * step, minimum, maximum);
  };

  const { draft: draggedValue, releaseDraft } = useDragDraft<number>();

  function reportDrag(newValue: number): void {
    if (newValue === defaultValue) playHaptic('selection');
    onDrag(newValue);
  }

  function finishDrag(newValue: number): void {
    onCommit(newValue);
    releaseDraft();
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-2, 2])
    .onUpdate(({ x }) => {
      const newValue = getValueAtX(x);
      if (newValue !== draggedValue.get()) scheduleOnRN(reportDrag, newValue);
      draggedValue.set(newValue);
    })
    .onEnd(() => scheduleOnRN(finishDrag, draggedValue.get() ?? value));
  const tap = Gesture.Tap().onStart(({ x }) => scheduleOnRN(onCommit, getValueAtX(x)));

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((draggedValue.get() ?? value) - minimum) * pointsPerUnit }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        {...getAdjustableProps({
          label,
          valueText,
          fraction: (value - minimum) / (maximum - minimum),
          onAdjust: (direction) =>
            onCommit(clampNumber(value + direction * step, minimum, maximum)),
        })}
        collapsable={false}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, positionStyle]} />
        </View>
        {defaultValue > minimum && (
          <View style={[styles.defaultTick, { left: defaultX + THUMB_SIZE / 2 - 1 }]} />
        )}
        <Animated.View style={[styles.thumb, positionStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  slider: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.controlFill },
  // It starts left of the track, and slides in with the thumb.
  fill: {
    width: '100%',
    height: 4,
    left: '-100%',
    marginLeft: THUMB_SIZE / 2,
    backgroundColor: colors.tintColor,
  },
  defaultTick: {
    position: 'absolute',
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: colors.unplayedBarColor,
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.inverseLabelColor,
    boxShadow: '0 1px 5px rgba(0, 0, 0, 0.28)',
  },
}));
