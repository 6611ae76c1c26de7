import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SCREEN_PADDING } from '../theme/tokens';
import { createStylesHook } from '../theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS, type IconSymbol } from './icons';
import { Touchable } from './Touchable';

export type ListRowProps = {
  label: string;
  labelColor?: ColorName;
  subtitle?: string;
  value?: string;
  icon?: IconSymbol;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
  /** Makes the row a radio button with a check mark. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow(props: ListRowProps) {
  const { label, labelColor, subtitle, value, icon, isSelected, disabled, onPress } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon symbol={icon} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText color={labelColor}>{label}</AppText>
          {subtitle && (
            <AppText variant="secondary" color="secondaryLabelColor">
              {subtitle}
            </AppText>
          )}
        </View>
        {value && <AppText color="secondaryLabelColor">{value}</AppText>}
      </View>
      {renderTrailing(props)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      pressedStyle={styles.pressedRow}
    >
      {content}
    </Touchable>
  );
}

function renderTrailing({ trailing, isSelected, onPress }: ListRowProps): ReactNode {
  if (trailing !== undefined) return trailing;
  if (isSelected !== undefined) return isSelected && <Icon symbol={ICONS.check} size={20} />;
  return onPress && <Icon symbol={ICONS.chevronRight} size={16} color="secondaryLabelColor" />;
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 48,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  pressedRow: { backgroundColor: colors.controlFill },
  // The value wraps below the label when both do not fit.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  labels: { flexShrink: 1, gap: 2 },
}));
