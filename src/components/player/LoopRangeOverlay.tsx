import { View } from 'react-native';

import { createStylesHook } from '../../theme/useColors';

type Props = { startX: number; endX: number };

export function LoopRangeOverlay({ startX, endX }: Props) {
  return <View style={[useStyles().range, { left: startX, width: endX - startX }]} />;
}

const useStyles = createStylesHook((colors) => ({
  range: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colors.tintColor,
    backgroundColor: colors.tintFill,
    pointerEvents: 'none',
  },
}));
