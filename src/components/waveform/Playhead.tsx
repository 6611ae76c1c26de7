import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

type Props = {
  color?: ColorName;
  /** Positions the playhead with `left` or `translateX`. It can be an animated style. */
  style?: ComponentProps<typeof Animated.View>['style'];
};

/** A capped line over the full height of its parent. */
export function Playhead({ color = 'tintColor', style }: Props) {
  const fill = { backgroundColor: useColors()[color] };
  return (
    <Animated.View style={[styles.line, fill, style]}>
      <View style={[styles.cap, fill]} />
      <View style={[styles.cap, fill]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  cap: { width: 7, height: 7, borderRadius: 4 },
});
