import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import type { DisplayState } from '../../recording/getDisplayState';
import { createStylesHook } from '../../theme/useColors';

/** A red dot only while samples arrive. */
export function StatusIcon({ displayState }: { displayState: DisplayState }) {
  const styles = useStyles();
  if (displayState === 'interrupted') {
    return <Icon symbol={ICONS.pause} size={14} color="warningColor" />;
  }
  return (displayState === 'recording' || displayState === 'saving') && <View style={styles.dot} />;
}

const useStyles = createStylesHook((colors) => ({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.recordingColor },
}));
