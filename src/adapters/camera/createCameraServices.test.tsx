import { act, render } from '@testing-library/react-native';
import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';

import { READY_DELAY_MS, STOP_RETRY_INTERVAL_MS } from './CameraController';
import { createCameraServices } from './createCameraServices';

const NATIVE_START_MS = 200;
const mockViews: CameraViewDouble[] = [];

/** Follows expo-camera's iOS sources, which are the stricter of the two platforms. */
class CameraViewDouble extends Component<CameraViewProps> {
  private recording: { startedAtMs: number; resolve: (file: { uri: string }) => void } | null =
    null;

  override componentDidMount() {
    mockViews.push(this);
    // Reported once per view, and not again after a change of facing.
    setTimeout(() => this.props.onCameraReady?.(), NATIVE_START_MS);
  }

  recordAsync = jest.fn(
    () =>
      new Promise((resolve) => {
        this.recording ??= { startedAtMs: Date.now() + NATIVE_START_MS, resolve };
      }),
  );

  stopRecording = jest.fn(() => {
    if (!this.recording || Date.now() < this.recording.startedAtMs) return;
    this.recording.resolve({ uri: 'file:///cache/Camera/segment.mov' });
    this.recording = null;
  });

  override render() {
    return null;
  }
}

jest.mock('expo-camera', () => ({
  get CameraView() {
    return mockCameraView;
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function Directory(...names: string[]) {
    const path = names.join('/');
    return { exists: mockDirectories.has(path), delete: () => mockDirectories.delete(path) };
  },
}));
const mockDirectories = new Set<string>();
const mockCameraView = CameraViewDouble;

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderReadyCamera() {
  const { camera, CameraPreview } = createCameraServices();
  const { unmount } = render(<CameraPreview />);
  await advanceTime(NATIVE_START_MS + READY_DELAY_MS);
  return { camera, unmount };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockViews.length = 0;
});
afterEach(() => jest.useRealTimers());

it('records muted video in the orientation of the device, with a codec for the bit rate', async () => {
  const { camera } = await renderReadyCamera();

  void camera.recordSegment();

  expect(mockViews[0].props).toMatchObject({
    mode: 'video',
    mute: true,
    responsiveOrientationWhenOrientationLocked: true,
  });
  expect(mockViews[0].recordAsync).toHaveBeenCalledWith({ codec: 'avc1' });
});

it('becomes ready a moment after the view reports it, also when the view mounts later', async () => {
  const { camera, CameraPreview } = createCameraServices();
  const onReady = jest.fn();
  void camera.waitUntilReady().then(onReady);
  render(<CameraPreview />);

  await advanceTime(NATIVE_START_MS);
  expect(onReady).not.toHaveBeenCalled();

  await advanceTime(READY_DELAY_MS);
  expect(onReady).toHaveBeenCalled();
});

it('repeats a stop that came before the native recording had started', async () => {
  const { camera } = await renderReadyCamera();
  const recording = camera.recordSegment();

  camera.stopSegment();
  await advanceTime(STOP_RETRY_INTERVAL_MS);

  expect(await recording).toBe('file:///cache/Camera/segment.mov');
});

it('does not let a repeated stop end the next segment', async () => {
  const { camera } = await renderReadyCamera();
  const recording = camera.recordSegment();
  await advanceTime(1000);
  camera.stopSegment();
  await recording;

  void camera.recordSegment();
  await advanceTime(5000);

  expect(mockViews[0].stopRecording).toHaveBeenCalledTimes(1);
});

it('waits for a new view after a change of facing', async () => {
  const { camera } = await renderReadyCamera();
  const onReady = jest.fn();

  act(() => camera.setFacing('front'));
  void camera.waitUntilReady().then(onReady);
  await advanceTime(0);
  expect(onReady).not.toHaveBeenCalled();

  await advanceTime(NATIVE_START_MS + READY_DELAY_MS);
  expect(onReady).toHaveBeenCalled();
  expect(mockViews.map((view) => view.props.facing)).toEqual(['back', 'front']);
});

it('records on a new view after a reset', async () => {
  const { camera } = await renderReadyCamera();
  void camera.recordSegment();

  act(() => camera.resetCamera());
  await advanceTime(NATIVE_START_MS + READY_DELAY_MS);
  void camera.recordSegment();

  expect(mockViews[1].recordAsync).toHaveBeenCalledTimes(1);
});

it('rejects a recording without a mounted preview', async () => {
  const { camera, unmount } = await renderReadyCamera();

  unmount();

  await expect(camera.recordSegment()).rejects.toThrow('mounted');
});

it('deletes the partial recordings of an earlier launch', () => {
  mockDirectories.add('cache/Camera');

  createCameraServices();

  expect(mockDirectories.size).toBe(0);
});
