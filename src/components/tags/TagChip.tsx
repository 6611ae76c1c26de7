import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TagColor } from '../../clips/Clip';
import { createStylesHook } from '../../theme/useColors';
import { AppText } from '../AppText';

import { TagDot } from './TagDot';

type Props = { color: TagColor; children: ReactNode };

/** A small label that is not a control. A tappable tag is a `Pill` with a leading `TagDot`. */
export function TagChip({ color, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <TagDot color={color} size={7} />
      <AppText variant="caption" numberOfLines={1} style={styles.label}>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexShrink: 1,
    minWidth: 56,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    backgroundColor: colors.controlFill,
  },
  label: { flexShrink: 1, fontWeight: '500' },
}));
