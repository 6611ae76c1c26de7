import { View } from 'react-native';

import type { TagColor } from '../../clips/Clip';

/** The system colors. A tag's name always accompanies its color, so one value serves both themes. */
const TAG_COLOR_VALUES: Record<TagColor, string> = {
  purple: '#AF52DE',
  green: '#34C759',
  orange: '#FF9500',
  blue: '#0A84FF',
  pink: '#FF2D55',
  teal: '#30B0C7',
  yellow: '#FFCC00',
  gray: '#8E8E93',
};

type Props = { color: TagColor; size?: number };

export function TagDot({ color, size = 8 }: Props) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: TAG_COLOR_VALUES[color],
      }}
    />
  );
}
