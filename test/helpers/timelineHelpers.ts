import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TIMELINE_INSET } from '../../src/components/timeline/viewport';

import { flushUpdates } from './renderApp';
import { pressButton } from './userActions';

const TRACK_WIDTH = 600;

function getX(fraction: number): number {
  return TIMELINE_INSET + fraction * TRACK_WIDTH;
}

/** Jest has no layout, and the timeline needs a width before it can be touched. */
export async function layOutTimeline(): Promise<void> {
  const layout = { width: TRACK_WIDTH + 2 * TIMELINE_INSET, height: 300 };
  fireEvent(screen.getByTestId('timeline'), 'layout', { nativeEvent: { layout } });
  await flushUpdates();
}

/** Both arguments are fractions of the visible time. */
export async function dragTimeline(startFraction: number, endFraction: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('timeline-pan'), [
      { state: State.BEGAN, x: getX(startFraction) },
      { state: State.ACTIVE, x: getX(startFraction), translationX: 0 },
      { x: getX(endFraction), translationX: getX(endFraction) - getX(startFraction) },
      { state: State.END, x: getX(endFraction), velocityX: 0 },
    ]),
  );
  await flushUpdates();
}

/** `fraction` is of the visible time. */
export async function tapTimeline(fraction: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('timeline-tap'), [
      { state: State.BEGAN, x: getX(fraction) },
      { state: State.ACTIVE, x: getX(fraction) },
    ]),
  );
  await flushUpdates();
}

/** Adjusts as a screen reader does. A negative `stepCount` decrements. */
export async function adjustSlider(name: string, stepCount: number): Promise<void> {
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let index = 0; index < Math.abs(stepCount); index++) {
    fireEvent(getSlider(name), 'accessibilityAction', { nativeEvent });
  }
  await flushUpdates();
}

export function getSlider(name: string) {
  return screen.getByRole('adjustable', { name });
}

/** Types `text` into the stepper of the handle `label`. */
export async function typeStepperTime(label: string, text: string): Promise<void> {
  await pressButton(new RegExp(`^${label},`));
  fireEvent.changeText(screen.getByLabelText('Time'), text);
  await pressButton('Set');
}
