import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';

import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  icon: IconSymbol;
  size?: number;
  color?: ColorName;
};

/** An icon without a background, in a full-size touch target. */
export function IconButton({ label, icon, size, color, style, ...touchableProps }: Props) {
  return (
    <Touchable
      haptic="light"
      aria-label={label}
      {...touchableProps}
      style={[styles.button, style]}
      pressedStyle={styles.pressed}
    >
      <Icon symbol={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
