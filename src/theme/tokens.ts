import type { TextStyle, ViewStyle } from 'react-native';

export const TEXT_STYLES = {
  largeTitle: { fontSize: 34, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 17, fontWeight: '600' },
  rowTitle: { fontSize: 17, fontWeight: '500' },
  body: { fontSize: 17 },
  callout: { fontSize: 15 },
  secondary: { fontSize: 14 },
  pill: { fontSize: 14, fontWeight: '500' },
  sectionTitle: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 12 },
  toolLabel: { fontSize: 11, fontWeight: '500' },
  ruler: { fontSize: 10, fontVariant: ['tabular-nums'] },
  largeTimer: { fontSize: 68, fontWeight: '200', fontVariant: ['tabular-nums'] },
  timer: { fontSize: 36, fontWeight: '300', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Upper bounds on the system text scale, for text that is already large or sits in a fixed bar. */
export const MAXIMUM_TEXT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  title: 1.5,
  toolLabel: 1.3,
  ruler: 1.3,
  largeTimer: 1,
  timer: 1.2,
};
/** The bound for labels inside pills, segments and header buttons. */
export const COMPACT_TEXT_SCALE = 1.4;

export const SCREEN_PADDING = 16;
export const TOUCH_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.85;
export const DISABLED_OPACITY = 0.4;
/** A second tap within this interval is treated as part of the first. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
export const MOTION_DURATION_MS = 200;
export const MOTION_BEZIER = [0.33, 0, 0.2, 1] as const;
export const FLOATING_SHADOW = '0 2px 14px rgba(0, 0, 0, 0.12)';

/** Keeps a column readable on a tablet. */
export const CONTENT_COLUMN: ViewStyle = { width: '100%', maxWidth: 700, alignSelf: 'center' };
