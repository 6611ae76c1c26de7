import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { formatPosition } from '../../i18n/formatDuration';
import { AppText } from '../AppText';

import { listRulerTicks, RULER_LABEL_WIDTH } from './rulerTicks';
import { useMirroredValue } from './useMirroredValue';
import { convertTimeToX, type Viewport } from './viewport';

type Props = { viewport: DerivedValue<Viewport>; durationMs: number; originMs: number };

/** Renders only when a label enters or leaves the view. The UI thread moves the labels. */
export function TimelineRuler({ viewport, durationMs, originMs }: Props) {
  const ticksMs = useMirroredValue(
    useDerivedValue(() => listRulerTicks(viewport.get(), durationMs, originMs)),
    [],
  );
  return (
    <View aria-hidden style={styles.ruler}>
      {ticksMs.map((timeMs) => (
        <RulerLabel key={timeMs} viewport={viewport} timeMs={timeMs} originMs={originMs} />
      ))}
    </View>
  );
}

type LabelProps = Omit<Props, 'durationMs'> & { timeMs: number };

function RulerLabel({ viewport, timeMs, originMs }: LabelProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertTimeToX(viewport.get(), timeMs) }],
  }));
  const offsetMs = Math.round(timeMs - originMs);
  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <AppText variant="ruler" color="secondaryLabelColor" numberOfLines={1} isCentered>
        {(offsetMs < 0 ? '−' : '') + formatPosition(Math.abs(offsetMs))}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: 20 },
  label: { position: 'absolute', top: 6, left: -RULER_LABEL_WIDTH / 2, width: RULER_LABEL_WIDTH },
});
