import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS, type IconSymbol } from './icons';
import { Touchable } from './Touchable';
import { useIosAnnouncement } from './useIosAnnouncement';

const TONES = {
  info: { fill: 'timelineSurface', iconColor: 'secondaryLabelColor', icon: ICONS.info },
  warning: { fill: 'warningFill', iconColor: 'warningColor', icon: ICONS.warning },
  error: { fill: 'destructiveFill', iconColor: 'destructiveColor', icon: ICONS.error },
} as const;

type Props = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconSymbol;
  actions?: { label: string; onPress: () => void }[];
  style?: StyleProp<ViewStyle>;
};

/** An inline notice that stays while its cause lasts. */
export function Banner({ message, tone = 'info', icon, actions = [], style }: Props) {
  const colors = useColors();
  const { fill, iconColor, icon: defaultIcon } = TONES[tone];
  useIosAnnouncement(tone === 'info' ? null : message);
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <View style={styles.notice}>
        <Icon symbol={icon ?? defaultIcon} size={18} color={iconColor} />
        <AppText variant="secondary" style={styles.message}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} haptic="light" onPress={onPress} style={styles.action}>
            <AppText variant="secondary" color="tintLabelColor" style={styles.actionLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  notice: {
    flexGrow: 1,
    flexBasis: 170,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  message: { flex: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 8, justifyContent: 'center' },
  actionLabel: { fontWeight: '600' },
});
