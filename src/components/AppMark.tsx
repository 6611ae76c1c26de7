import Svg, { Circle, Rect } from 'react-native-svg';

/** Height and opacity of each bar, in a 100 × 100 box. */
const BARS = [
  [10, 0.25],
  [19, 0.35],
  [30, 0.48],
  [22, 0.62],
  [44, 1],
  [58, 1],
  [34, 1],
];

/** The app icon: bars that brighten toward a red dot. */
export function AppMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill="#111113" />
      {BARS.map(([height, opacity], index) => (
        <Rect
          key={index}
          x={14 + index * 8.5}
          y={50 - height / 2}
          width={5}
          height={height}
          rx={2.5}
          fill="#FFFFFF"
          opacity={opacity}
        />
      ))}
      <Circle cx={80.5} cy={50} r={6.5} fill="#FF3B30" />
    </Svg>
  );
}
