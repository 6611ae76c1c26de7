import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/tokens';

import { playHaptic, type HapticKind } from './playHaptic';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default feedback, a reduced opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, pressed and disabled feedback, an optional haptic. */
export function Touchable({
  onPress,
  haptic,
  style,
  pressedStyle = { opacity: PRESSED_OPACITY, transform: [{ scale: 0.98 }] },
  disabled,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      style={({ pressed }) => [
        disabled && { opacity: DISABLED_OPACITY },
        style,
        pressed && pressedStyle,
      ]}
    />
  );
}
