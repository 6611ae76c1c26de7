import type { CameraView } from 'expo-camera';
import { createStore } from 'zustand';

import type { Camera, CameraFacing } from '../../recording/CameraServices';

/** On iOS, `recordAsync` can hang when it is called right after `onCameraReady`. */
export const READY_DELAY_MS = 500;
/** iOS ignores a stop that arrives before its recording has started, so the stop is repeated. */
export const STOP_RETRY_INTERVAL_MS = 500;

type RecordingView = Pick<CameraView, 'recordAsync' | 'stopRecording'>;

/** Drives the `CameraView` that the preview attaches. `VideoCapture` times out each promise. */
export class CameraController implements Camera {
  /** A new `viewKey` remounts the view. Only then do both platforms report readiness again. */
  readonly store = createStore<{ facing: CameraFacing; viewKey: number }>(() => ({
    facing: 'back',
    viewKey: 0,
  }));
  private view: RecordingView | null = null;
  private isReady = false;
  private readyCallbacks: (() => void)[] = [];
  private readyTimer: ReturnType<typeof setTimeout> | undefined;
  private stopTimer: ReturnType<typeof setInterval> | undefined;
  private recording: Promise<unknown> | null = null;

  readonly attachView = (view: RecordingView | null): void => {
    this.view = view;
    this.clearReadiness();
  };

  readonly handleCameraReady = (): void => {
    clearTimeout(this.readyTimer);
    this.readyTimer = setTimeout(() => {
      this.isReady = true;
      for (const callback of this.readyCallbacks.splice(0)) callback();
    }, READY_DELAY_MS);
  };

  setFacing(facing: CameraFacing): void {
    if (facing === this.store.getState().facing) return;
    this.clearReadiness();
    this.store.setState(({ viewKey }) => ({ facing, viewKey: viewKey + 1 }));
  }

  async waitUntilReady(): Promise<void> {
    if (!this.isReady) await new Promise<void>((resolve) => this.readyCallbacks.push(resolve));
  }

  async recordSegment(): Promise<string | null> {
    if (!this.view) throw new Error('recordSegment requires a mounted CameraPreview');
    // iOS applies videoBitrate only together with a codec. Android ignores the codec.
    const recording = this.view.recordAsync({ codec: 'avc1' });
    this.recording = recording;
    try {
      return (await recording)?.uri ?? null;
    } finally {
      if (this.recording === recording) this.clearRecording();
    }
  }

  stopSegment(): void {
    if (!this.recording) return;
    this.view?.stopRecording();
    this.stopTimer ??= setInterval(() => this.view?.stopRecording(), STOP_RETRY_INTERVAL_MS);
  }

  resetCamera(): void {
    this.clearRecording();
    this.clearReadiness();
    this.store.setState(({ viewKey }) => ({ viewKey: viewKey + 1 }));
  }

  private clearReadiness(): void {
    clearTimeout(this.readyTimer);
    this.isReady = false;
  }

  private clearRecording(): void {
    clearInterval(this.stopTimer);
    this.stopTimer = undefined;
    this.recording = null;
  }
}
