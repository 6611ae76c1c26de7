import { View } from 'react-native';

import { createStylesHook } from '../theme/useColors';
import { clampNumber } from '../utils/clampNumber';

type Props = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: Props) {
  const styles = useStyles();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { alignSelf: 'stretch', height: 6, borderRadius: 3, backgroundColor: colors.controlFill },
  fill: { height: 6, minWidth: 6, borderRadius: 3, backgroundColor: colors.tintColor },
}));
