export const BAR_WIDTH = 2;
/** The distance from one bar to the next. */
export const BAR_PITCH = 3;

export type BarLayout = {
  /** The height of the drawing. Bars are centered in it. */
  height: number;
  /** The height of a full-scale bar. Defaults to 84% of `height`. */
  maximumBarHeight?: number;
  /** The x of the bar at index 0. */
  offsetX?: number;
  startIndex?: number;
  endIndex?: number;
};

export function getBarCount(width: number): number {
  return Math.floor(width / BAR_PITCH);
}

/** One SVG path of vertical strokes for `bars` (0 to 255). Draw it with `WaveformBars`. */
export function createBarPath(bars: ArrayLike<number>, layout: BarLayout): string {
  'worklet';
  const { height, offsetX = 0, startIndex = 0, endIndex = bars.length } = layout;
  // The round caps add BAR_WIDTH to each stroke, which is also the height of a silent bar.
  const scale = ((layout.maximumBarHeight ?? height * 0.84) - BAR_WIDTH) / 255;
  let path = '';
  for (let index = startIndex; index < endIndex; index++) {
    const length = Math.round(bars[index] * scale) || 0.1;
    path += `M${offsetX + index * BAR_PITCH + BAR_WIDTH / 2} ${(height - length) / 2}v${length}`;
  }
  return path;
}
