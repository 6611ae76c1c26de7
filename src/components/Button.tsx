import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { COMPACT_TEXT_SCALE, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'tintSolidFill', label: 'inverseLabelColor' },
  tinted: { fill: 'tintFill', label: 'tintLabelColor' },
  neutral: { fill: 'controlFill', label: 'primaryLabelColor' },
  destructive: { fill: 'destructiveFill', label: 'destructiveLabelColor' },
  plain: { fill: null, label: 'tintLabelColor' },
} satisfies Record<string, { fill: ColorName | null; label: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  /** Lighter text after the label. */
  detail?: string;
  icon?: IconSymbol;
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: Props) {
  const colors = useColors();
  const { fill } = VARIANTS[variant];
  const fillColor = disabled ? colors.controlFill : colors[fill ?? 'controlFill'];
  const labelColor = disabled ? 'secondaryLabelColor' : VARIANTS[variant].label;

  return (
    <Touchable
      haptic="light"
      aria-busy={isBusy}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        fill && { backgroundColor: fillColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon symbol={icon} size={20} color={labelColor} />}
      <AppText
        variant="headline"
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
        {detail && (
          <AppText color={labelColor} style={styles.detail}>
            {` · ${detail}`}
          </AppText>
        )}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 27,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    // A disabled button changes color instead of opacity.
    opacity: 1,
  },
  compactButton: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
  detail: { fontWeight: '400' },
});
