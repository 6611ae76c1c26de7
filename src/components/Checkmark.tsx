import { View } from 'react-native';

import { createStylesHook } from '../theme/useColors';

import { Icon } from './Icon';
import { ICONS } from './icons';

type Props = { state: boolean | 'mixed' };

/** The round indicator of a checkbox. The control around it carries the role and the state. */
export function Checkmark({ state }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, state !== false && styles.filledCircle]}>
      {state === true && <Icon symbol={ICONS.check} size={15} color="inverseLabelColor" />}
      {state === 'mixed' && <View style={styles.dash} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.secondaryLabelColor,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filledCircle: { borderWidth: 0, backgroundColor: colors.tintColor },
  dash: { width: 10, height: 2, borderRadius: 1, backgroundColor: colors.inverseLabelColor },
}));
