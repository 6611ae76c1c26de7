import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { COMPACT_TEXT_SCALE, TOUCH_TARGET_SIZE } from '../theme/tokens';

import { AppText } from './AppText';
import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  /** Shown when there is no `icon`; otherwise only read by screen readers. */
  label: string;
  icon?: IconSymbol;
  iconColor?: ColorName;
};

/** A floating header button: a circle with an icon, or a capsule with text. */
export function GlassButton({ label, icon, iconColor, disabled, style, ...touchableProps }: Props) {
  return (
    <Touchable
      haptic="light"
      aria-label={label}
      {...touchableProps}
      disabled={disabled}
      style={[styles.touchable, style]}
      pressedStyle={styles.pressed}
    >
      <GlassSurface style={[styles.surface, !icon && styles.capsule]}>
        {icon ? (
          <Icon symbol={icon} color={disabled ? 'unplayedBarColor' : iconColor} />
        ) : (
          <AppText
            color={disabled ? 'secondaryLabelColor' : 'tintLabelColor'}
            maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            numberOfLines={1}
          >
            {label}
          </AppText>
        )}
      </GlassSurface>
    </Touchable>
  );
}

// Glass does not render under an ancestor with reduced opacity, so feedback uses scale and color.
const styles = StyleSheet.create({
  touchable: { opacity: 1, borderRadius: TOUCH_TARGET_SIZE / 2 },
  pressed: { transform: [{ scale: 0.92 }] },
  surface: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  capsule: { paddingHorizontal: 16 },
});
