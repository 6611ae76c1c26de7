import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { i18next } from '../i18n/i18n';
import { convertFramesToMs } from '../media/frameConversion';
import type { AppLifecycle } from '../utils/AppLifecycle';

import { getWallClockTime } from './buffer/BufferSnapshot';
import { BUFFER_CAPACITY_MS } from './buffer/frames';
import { resampleLinearly } from './buffer/resampleLinearly';
import { RollingBuffer, type BufferStorage } from './buffer/RollingBuffer';
import { advanceLiveBuffer, readLiveBuffer, type LiveBuffer } from './LiveBuffer';
import type { Microphone } from './Microphone';
import type { InterruptionReason, RecordingMode } from './RecorderSession';
import type { StorageMonitor } from './StorageMonitor';
import type { VideoCapture } from './video/VideoCapture';
import { VoiceResumePolicy } from './VoiceResumePolicy';

export type RecorderState = {
  captureState: 'idle' | 'recording' | 'interrupted';
  isStarting: boolean;
  interruptionReason: InterruptionReason | null;
  mode: RecordingMode;
  /** An ISO time, or null without a buffer. */
  bufferStartedAt: string | null;
};

type Dependencies = {
  storage: BufferStorage;
  microphone: Microphone;
  videoCapture: VideoCapture;
  storageMonitor: StorageMonitor;
  appLifecycle: AppLifecycle;
  playback: { setCaptureActive: (isActive: boolean) => void };
  createId: () => string;
};

/** The capture state machine. It connects the microphone and the camera to the current buffer. */
export class Recorder {
  readonly store: StoreApi<RecorderState>;
  readonly liveStore: StoreApi<LiveBuffer>;
  readonly voiceResumePolicy = new VoiceResumePolicy();
  private interruptedAtMs: number;
  private readonly streamMutex = new Mutex();

  constructor(
    private readonly dependencies: Dependencies,
    public buffer: RollingBuffer | null,
  ) {
    const isRecovered = buffer !== null && !buffer.metadata.isStopped;
    this.store = createStore<RecorderState>(() => ({
      captureState: isRecovered ? 'interrupted' : 'idle',
      isStarting: false,
      interruptionReason: isRecovered ? 'recovered' : null,
      mode: buffer?.metadata.mode ?? 'audio',
      bufferStartedAt: buffer && getWallClockTime(buffer.metadata, 0).toISOString(),
    }));
    this.liveStore = createStore(() => readLiveBuffer(buffer));
    this.interruptedAtMs = buffer
      ? getWallClockTime(buffer.metadata, buffer.endFrame).getTime()
      : 0;

    dependencies.appLifecycle.addStateListener((appState) => {
      if (appState === 'active') this.refreshLiveStore();
      else if (this.store.getState().mode === 'video') this.abortCapture('background');
    });
  }

  /** True while the microphone is expected to deliver samples. */
  isCapturing(): boolean {
    const { captureState, isStarting } = this.store.getState();
    return isStarting || captureState === 'recording';
  }

  /** True when a start would continue the current buffer instead of replacing it. */
  canResumeBuffer(): boolean {
    return this.buffer !== null && !this.buffer.metadata.isStopped;
  }

  /** True when an interruption has lasted too long for a start to continue the buffer. */
  isBufferStale(): boolean {
    return this.canResumeBuffer() && Date.now() - this.interruptedAtMs > BUFFER_CAPACITY_MS;
  }

  /** Resolves false when the microphone is unavailable. The buffer is then unchanged. */
  async startCapture(): Promise<boolean> {
    const { microphone, playback } = this.dependencies;
    this.voiceResumePolicy.resetState();
    playback.setCaptureActive(true);
    this.store.setState({ isStarting: true });
    try {
      await this.streamMutex.runExclusive(() =>
        microphone.startStream({
          onSamples: (samples, sampleRate) => this.handleSamples(samples, sampleRate),
          onInterruption: (reason) => void this.interruptCapture(reason),
          onInterruptionEnd: () => this.voiceResumePolicy.handleInterruptionEnd(),
        }),
      );
      return true;
    } catch {
      this.store.setState({ isStarting: false });
      if (this.store.getState().captureState === 'idle') playback.setCaptureActive(false);
      return false;
    }
  }

  /** Keeps the buffer for saving until the next start. */
  async stopCapture(): Promise<void> {
    const { videoCapture, playback } = this.dependencies;
    this.voiceResumePolicy.resetState();
    this.buffer?.closeSegment();
    const completion = Promise.all([
      videoCapture.stopCapture(),
      this.buffer?.updateMetadata({ isStopped: true }),
    ]);
    this.store.setState({ captureState: 'idle', isStarting: false, interruptionReason: null });
    this.refreshLiveStore();
    await this.stopStream();
    playback.setCaptureActive(false);
    await completion;
  }

  /** Call while idle. */
  async discardBuffer(): Promise<void> {
    const deletion = this.buffer?.deleteBuffer();
    this.buffer = null;
    this.store.setState({ bufferStartedAt: null });
    this.refreshLiveStore();
    await deletion;
    this.dependencies.storageMonitor.checkFreeSpace();
  }

  /** Call without a buffer. */
  setMode(mode: RecordingMode): void {
    this.store.setState({ mode });
  }

  async addMarker(): Promise<void> {
    const write = this.buffer?.addMarker(i18next.t('recording:marker'));
    this.refreshLiveStore();
    await write;
  }

  private handleSamples(samples: Int16Array, sampleRate: number): void {
    if (!this.isCapturing() || samples.length === 0) return;
    const { videoCapture, storageMonitor, appLifecycle } = this.dependencies;
    const { isStarting, mode } = this.store.getState();
    const epochMs = Date.now() - convertFramesToMs(samples.length, sampleRate);
    const buffer = !isStarting && this.buffer ? this.buffer : this.openBuffer(sampleRate, epochMs);
    try {
      buffer.appendSamples(resampleLinearly(samples, sampleRate, buffer.metadata.sampleRate));
    } catch {
      this.abortCapture('storageFull');
      return;
    }

    if (isStarting) {
      if (mode === 'video')
        videoCapture.startCapture(buffer, () => this.abortCapture('cameraError'));
      this.refreshLiveStore();
      this.store.setState({
        captureState: 'recording',
        isStarting: false,
        interruptionReason: null,
      });
    } else {
      videoCapture.advanceClock();
      const isVisible = appLifecycle.getState() !== 'background';
      this.liveStore.setState((live) => advanceLiveBuffer(live, buffer, isVisible));
    }
    const durationMs = convertFramesToMs(samples.length, sampleRate);
    if (!storageMonitor.canContinueRecording(durationMs)) this.abortCapture('storageFull');
  }

  /** Runs on the first samples, so that a microphone that fails to start replaces nothing. */
  private openBuffer(sampleRate: number, epochMs: number): RollingBuffer {
    if (this.buffer && this.canResumeBuffer()) {
      const { metadata, endFrame: frame } = this.buffer;
      void this.buffer.updateMetadata({
        markers: [...metadata.markers, { frame, label: i18next.t('recording:resumeMarker') }],
        captureStarts: [...metadata.captureStarts, { frame, epochMs }],
      });
      return this.buffer;
    }

    void this.buffer?.deleteBuffer();
    this.buffer = new RollingBuffer(this.dependencies.storage, {
      bufferId: this.dependencies.createId(),
      mode: this.store.getState().mode,
      sampleRate,
      isStopped: false,
      markers: [],
      captureStarts: [{ frame: 0, epochMs }],
    });
    void this.buffer.updateMetadata();
    this.store.setState({ bufferStartedAt: new Date(epochMs).toISOString() });
    return this.buffer;
  }

  /** Returns false when nothing was being captured. */
  private interruptCapture(reason: InterruptionReason): boolean {
    if (!this.isCapturing()) return false;
    if (this.store.getState().captureState !== 'interrupted') this.interruptedAtMs = Date.now();
    this.voiceResumePolicy.handleInterruption(reason);
    this.buffer?.closeSegment();
    void this.dependencies.videoCapture.stopCapture();
    this.store.setState({
      captureState: 'interrupted',
      isStarting: false,
      interruptionReason: reason,
    });
    this.refreshLiveStore();
    this.dependencies.storageMonitor.checkFreeSpace();
    return true;
  }

  /** Interrupts for a reason that leaves the microphone running, and releases the microphone. */
  private abortCapture(reason: 'storageFull' | 'background' | 'cameraError'): void {
    if (this.interruptCapture(reason)) void this.stopStream();
  }

  private stopStream(): Promise<unknown> {
    // Samples are ignored from here on, so a failure to stop leaves nothing to undo.
    return this.streamMutex
      .runExclusive(() => this.dependencies.microphone.stopStream())
      .catch(() => undefined);
  }

  private refreshLiveStore(): void {
    this.liveStore.setState(readLiveBuffer(this.buffer));
  }
}
