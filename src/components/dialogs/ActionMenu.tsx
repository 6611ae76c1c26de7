import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../theme/useColors';
import { AppText } from '../AppText';
import { FocusedHeading } from '../FocusedHeading';
import { Icon } from '../Icon';
import { ICONS, type IconSymbol } from '../icons';
import { Touchable } from '../Touchable';

type MenuAction<Value> = {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconSymbol;
  isDestructive?: boolean;
  /** Makes the row a radio button with a check mark. */
  isSelected?: boolean;
  isLocked?: boolean;
};

export type ActionMenuOptions<Value> = { title: string; actions: MenuAction<Value>[] };

type Props<Value> = ActionMenuOptions<Value> & { onSelect: (value: Value) => void };

export function ActionMenu<Value>({ title, actions, onSelect }: Props<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="dialog" aria-label={title} style={styles.card}>
      <FocusedHeading
        variant="sectionTitle"
        color="secondaryLabelColor"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </FocusedHeading>
      <ScrollView>
        {actions.map(({ value, label, subtitle, icon, isDestructive, isSelected, isLocked }) => (
          <Touchable
            key={label}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            aria-label={isLocked ? t('premiumLabel', { label }) : undefined}
            haptic="selection"
            onPress={() => onSelect(value)}
            style={styles.row}
            pressedStyle={styles.pressedRow}
          >
            {icon && (
              <Icon symbol={icon} color={isDestructive ? 'destructiveColor' : 'tintColor'} />
            )}
            <View style={styles.labels}>
              <AppText color={isDestructive ? 'destructiveLabelColor' : 'primaryLabelColor'}>
                {label}
              </AppText>
              {subtitle && (
                <AppText variant="caption" color="secondaryLabelColor">
                  {subtitle}
                </AppText>
              )}
            </View>
            {isLocked && <Icon symbol={ICONS.lock} size={16} color="secondaryLabelColor" />}
            {isSelected && <Icon symbol={ICONS.check} size={20} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '100%',
    maxWidth: 280,
    flexShrink: 1,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: colors.listCellSurface,
  },
  title: { margin: 14 },
  row: {
    minHeight: 52,
    paddingHorizontal: 18,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.dividerColor,
  },
  pressedRow: { backgroundColor: colors.controlFill },
  labels: { flex: 1, gap: 2 },
}));
