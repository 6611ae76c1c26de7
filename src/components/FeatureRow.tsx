import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { useIsShortWindow } from './useIsShortWindow';

type Props = {
  icon: IconSymbol;
  iconColor: ColorName;
  title: string;
  detail: string;
  style?: StyleProp<ViewStyle>;
};

export function FeatureRow({ icon, iconColor, title, detail, style }: Props) {
  const isCompact = useIsShortWindow();
  return (
    <View accessible style={[styles.row, isCompact && styles.compactRow, style]}>
      <Icon symbol={icon} size={32} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="callout" color="secondaryLabelColor">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: 12, flexDirection: 'row', alignItems: 'center', gap: 18 },
  compactRow: { paddingVertical: 7, paddingHorizontal: 8, gap: 12 },
  texts: { flex: 1, gap: 2 },
});
