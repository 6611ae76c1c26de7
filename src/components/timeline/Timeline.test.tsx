import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from '../../../test/helpers/renderApp';
import { renderEditor } from '../../../test/helpers/renderEditor';
import {
  adjustSlider,
  dragTimeline,
  getSlider,
  tapTimeline,
  typeStepperTime,
} from '../../../test/helpers/timelineHelpers';
import { pressButton } from '../../../test/helpers/userActions';

function expectSeconds(sliderName: string, expectedSeconds: number): void {
  expect(getSlider(sliderName)).toHaveAccessibilityValue({ text: `0 min ${expectedSeconds} sec` });
}

beforeEach(() => renderEditor());

test('a tap moves the playhead', async () => {
  await tapTimeline(0.3);

  expect(screen.getByText('00:03.00')).toBeOnTheScreen();
});

test('a drag scrubs while the whole timeline is visible', async () => {
  await dragTimeline(0.3, 0.6);

  expectSeconds('Playhead', 6);
});

test('a drag pans while it is zoomed', async () => {
  await pressButton('Zoom in');

  await dragTimeline(0.8, 0.4);

  expectSeconds('Visible part', 2);
  expectSeconds('Playhead', 0);
});

test('a pinch zooms around the fingers', async () => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('timeline-pinch'), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      // The middle of the timeline.
      { scale: 2, focalX: 324 },
    ]),
  );
  await flushUpdates();

  expectSeconds('Visible part', 2.5);
});

test('a screen reader moves the playhead', async () => {
  await adjustSlider('Playhead', 2);

  expectSeconds('Playhead', 0.4);
});

test('a screen reader scrolls by half a view', async () => {
  await pressButton('Zoom in');

  await adjustSlider('Visible part', 1);

  expectSeconds('Visible part', 2.5);
});

test('the view follows a handle that was typed out of the visible part', async () => {
  await pressButton('Zoom in');

  await typeStepperTime('Trim start', '7');
  await flushUpdates();

  expectSeconds('Visible part', 4.5);
});
