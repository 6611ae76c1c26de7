import type { ViewProps } from 'react-native';

type Options = {
  label: string;
  valueText: string;
  /** The value's position in its range, from 0 to 1. */
  fraction: number;
  onAdjust: (direction: 1 | -1) => void;
};

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props of a view that a screen reader can adjust without dragging. */
export function getAdjustableProps({ label, valueText, fraction, onAdjust }: Options): ViewProps {
  return {
    accessible: true,
    // iOS does not derive its adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    'aria-valuetext': valueText,
    accessibilityActions: ADJUSTMENT_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
