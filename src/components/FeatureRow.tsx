import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconSymbol } from './icons';

type Props = {
  icon: IconSymbol;
  iconColor: ColorName;
  title: string;
  detail: string;
  style?: StyleProp<ViewStyle>;
};

export function FeatureRow({ icon, iconColor, title, detail, style }: Props) {
  return (
    <View accessible style={[styles.row, style]}>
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
  texts: { flex: 1, gap: 2 },
});
