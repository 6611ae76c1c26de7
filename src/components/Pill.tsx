import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { COMPACT_TEXT_SCALE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS, type IconSymbol } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconSymbol;
  /** Custom content before the label, such as a tag's color. */
  leading?: ReactNode;
  /** Makes the pill a radio button, or whichever checkable `role` is passed. */
  isSelected?: boolean;
  isTinted?: boolean;
  isLocked?: boolean;
};

export function Pill({
  label,
  icon,
  leading,
  isSelected,
  isTinted = false,
  isLocked = false,
  style,
  'aria-label': accessibleLabel = label,
  ...touchableProps
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [fillColor, labelColor] = getPillColors(isSelected === true, isTinted);

  return (
    <Touchable
      haptic="selection"
      hitSlop={4}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={isLocked ? t('premiumLabel', { label: accessibleLabel }) : accessibleLabel}
      {...touchableProps}
      style={[styles.pill, { backgroundColor: colors[fillColor] }, style]}
    >
      {leading}
      {icon && <Icon symbol={icon} size={16} color={labelColor} />}
      <AppText
        variant="pill"
        color={labelColor}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {isLocked && <Icon symbol={ICONS.lock} size={13} color="secondaryLabelColor" />}
    </Touchable>
  );
}

function getPillColors(isSelected: boolean, isTinted: boolean): [ColorName, ColorName] {
  if (isSelected) return ['tintSolidFill', 'inverseLabelColor'];
  return isTinted ? ['tintFill', 'tintLabelColor'] : ['controlFill', 'primaryLabelColor'];
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
});
