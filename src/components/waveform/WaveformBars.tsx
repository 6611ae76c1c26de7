import { Path } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

import { BAR_WIDTH, createBarPath, type BarLayout } from './createBarPath';

type Props = BarLayout & { bars: ArrayLike<number>; color: ColorName };

/** The bars of one color, inside an `Svg`. */
export function WaveformBars({ bars, color, ...layout }: Props) {
  const colors = useColors();
  return (
    <Path
      d={createBarPath(bars, layout)}
      fill="none"
      stroke={colors[color]}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    />
  );
}
