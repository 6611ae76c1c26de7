import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { ExpoVideoPlayer } from './createExpoVideoPlayer';
import { ExpoVideoView } from './ExpoVideoView';

const mockEnterFullscreen = jest.fn();
jest.mock('expo-video', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    VideoView: ({ ref, onLayout }: { ref: unknown; onLayout: unknown }) => {
      useImperativeHandle(ref, () => ({ enterFullscreen: mockEnterFullscreen }));
      return <View testID="video" onLayout={onLayout} />;
    },
  };
});

function renderFullScreenView() {
  const onExit = jest.fn();
  render(<ExpoVideoView isFullScreen player={{} as ExpoVideoPlayer} onFullScreenExit={onExit} />);
  return onExit;
}

beforeEach(() => mockEnterFullscreen.mockReset().mockResolvedValue(undefined));

it('enters full screen only after its first layout', () => {
  renderFullScreenView();
  expect(mockEnterFullscreen).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('video'), 'layout');

  expect(mockEnterFullscreen).toHaveBeenCalledTimes(1);
});

it('reports an exit when full screen is refused', async () => {
  mockEnterFullscreen.mockRejectedValue(new Error('ViewNotFound'));
  const onExit = renderFullScreenView();

  fireEvent(screen.getByTestId('video'), 'layout');

  await waitFor(() => expect(onExit).toHaveBeenCalled());
});
