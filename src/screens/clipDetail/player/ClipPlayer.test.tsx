import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, type ScaledSize } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates } from '../../../../test/helpers/renderApp';
import { renderClipDetail } from '../../../../test/helpers/renderClipDetail';
import { pressButton, pressControl } from '../../../../test/helpers/userActions';

function getWaveform() {
  return screen.getByRole('adjustable', { name: 'Playback position' });
}

async function resizeWindow(window: ScaledSize): Promise<void> {
  act(() => Dimensions.set({ window }));
  await flushUpdates();
}

it('shows the elapsed and remaining time of the playing clip', async () => {
  const { services } = await renderClipDetail();
  await pressButton('Play');

  act(() => services.getLatestPlayer().reportPosition(14_500));

  expect(screen.getByText('0:14', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('−0:46', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('opens at `startMs` without playing', async () => {
  const { services } = await renderClipDetail({ query: '?startMs=21000' });

  expect(services.getLatestPlayer()).toMatchObject({ positionMs: 21_000, isPlaying: false });
});

it('is adjustable without dragging', async () => {
  await renderClipDetail();

  fireEvent(getWaveform(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await flushUpdates();

  expect(getWaveform()).toHaveAccessibilityValue({ text: '3 seconds of 1 minute' });
});

it('continues playing from where a drag ends', async () => {
  const { services } = await renderClipDetail();
  fireEvent(getWaveform(), 'layout', { nativeEvent: { layout: { width: 300, height: 100 } } });
  await pressButton('Play');

  act(() =>
    fireGestureHandler(getByGestureTestId('waveform-pan'), [
      { x: 30 },
      { x: 60 },
      { x: 150 },
      { x: 150 },
    ]),
  );
  await flushUpdates();

  expect(services.getLatestPlayer()).toMatchObject({ positionMs: 30_000, isPlaying: true });
});

it('plays at the chosen speed', async () => {
  const { services } = await renderClipDetail();

  await pressButton(/Playback speed/);
  await pressControl('radio', '0.5×');

  expect(services.getLatestPlayer().rate).toBe(0.5);
});

it('loops between the positions at which A and B were set', async () => {
  const { services } = await renderClipDetail({ query: '?startMs=10000' });
  await pressControl('switch', 'Loop');
  await pressButton(/Set A/);
  await pressButton('Forward 10 seconds');
  await pressButton(/Set B/);
  await pressButton('Play');

  act(() => services.getLatestPlayer().reportPosition(20_030));

  expect(services.getLatestPlayer()).toMatchObject({ positionMs: 10_000, isPlaying: true });
});

it('stops when the sheet closes', async () => {
  const { services } = await renderClipDetail();
  await pressButton('Play');

  await pressButton('Close');

  expect(services.getLatestPlayer().isReleased).toBe(true);
});

it('offers a retry after playback fails', async () => {
  const { services } = await renderClipDetail();
  await pressButton('Play');
  act(() => services.getLatestPlayer().emitEvent({ type: 'failed' }));

  await pressButton('Retry');

  expect(services.getLatestPlayer().isPlaying).toBe(true);
});

it('says that speaker playback is recorded too', async () => {
  await renderClipDetail({ prepareRuntime: ({ commands }) => commands.startCapture('screen') });

  await pressButton('Play');

  expect(screen.getByText(/being recorded too/)).toBeOnTheScreen();
});

it('plays a video in full screen', async () => {
  const { services } = await renderClipDetail({ clip: { type: 'video' } });

  await pressButton('Full screen');

  expect(screen.getByTestId('full-screen-video')).toBeOnTheScreen();
  expect(services.getLatestPlayer()).toMatchObject({ type: 'video', isPlaying: true });
});

it('plays a video when its picture is tapped', async () => {
  const { services } = await renderClipDetail({ clip: { type: 'video' } });

  fireEvent.press(screen.getByTestId('video-picture', { includeHiddenElements: true }));
  await flushUpdates();

  expect(services.getLatestPlayer().isPlaying).toBe(true);
});

it('stays in full screen when the window rotates', async () => {
  const portraitWindow = Dimensions.get('window');
  await renderClipDetail({ clip: { type: 'video' }, query: '?tab=transcript' });
  await pressButton('Full screen');

  await resizeWindow({ ...portraitWindow, width: 844, height: 390 });
  const videoView = screen.queryByTestId('full-screen-video', { includeHiddenElements: true });
  await resizeWindow(portraitWindow);

  expect(videoView).not.toBeNull();
});
