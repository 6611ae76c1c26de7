import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { IconSymbol } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

type Props = {
  label: string;
  icon: IconSymbol;
  isCompact: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A captioned round button beside the Record button. */
export function SideButton({ label, icon, isCompact, disabled, onPress }: Props) {
  const styles = useStyles();
  const size = isCompact ? 44 : 52;
  return (
    <Touchable haptic="light" disabled={disabled} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, { width: size, height: size }]}>
        <Icon symbol={icon} size={24} />
      </View>
      <AppText variant="toolLabel" color="secondaryLabelColor">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { width: 72, alignItems: 'center', gap: 5 },
  circle: {
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raisedSurface,
    boxShadow: FLOATING_SHADOW,
  },
}));
