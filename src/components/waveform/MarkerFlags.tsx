import { Path } from 'react-native-svg';

import { useColors } from '../../theme/useColors';

type Props = { positionsX: number[]; height: number };

/** Marker ticks with their flags, inside an `Svg`. */
export function MarkerFlags({ positionsX, height }: Props) {
  const { markerColor } = useColors();
  if (positionsX.length === 0) return null;
  const ticksPath = positionsX.map((x) => `M${x} 0v${height}`).join('');
  const flagsPath = positionsX.map((x) => `M${x - 0.75} 0h10l-3 4.5l3 4.5h-10z`).join('');
  return (
    <>
      <Path d={ticksPath} stroke={markerColor} strokeOpacity={0.6} strokeWidth={1.5} />
      <Path d={flagsPath} fill={markerColor} />
    </>
  );
}
