import { EventEmitter } from 'node:events';

/** Follows expo-audio's AudioStream.swift and AudioStream.kt, with the patch applied. */
export class AudioStreamDouble extends EventEmitter {
  isStreaming = false;
  /** On iOS the system stops the engine without clearing `isStreaming`. */
  isEngineRunning = false;
  isInputAvailable = true;

  async start(): Promise<void> {
    // The native function runs on another queue.
    await Promise.resolve();
    if (this.isStreaming) return;
    if (!this.isInputAvailable) throw new Error('No audio input is available.');
    this.isStreaming = true;
    this.isEngineRunning = true;
  }

  stop(): void {
    this.isStreaming = false;
    this.isEngineRunning = false;
  }

  /** Emits a buffer if the engine runs. */
  captureSamples(samples: number[], fields: { sampleRate?: number; isSilenced?: boolean } = {}) {
    if (!this.isEngineRunning) return;
    const data = Int16Array.from(samples).buffer;
    this.emit('audioStreamBuffer', { data, sampleRate: 48_000, channels: 1, ...fields });
  }
}

/** Follows modules/audio-session. */
export class AudioSessionModuleDouble extends EventEmitter {
  isCapturing = false;
  isWatchdogEnabled = false;
  hasActiveCall = false;
  refusesCapture = false;

  async beginCapture(): Promise<void> {
    this.isCapturing = true;
    if (this.refusesCapture) throw new Error('Not allowed to start service: app is in background');
  }

  async endCapture(): Promise<void> {
    this.isCapturing = false;
  }

  setWatchdogEnabled(isEnabled: boolean): void {
    this.isWatchdogEnabled = isEnabled;
  }

  isCallActive(): boolean {
    return this.hasActiveCall;
  }

  /** Emits the watchdog's ticks for `durationMs`. */
  advanceTime(durationMs: number): void {
    for (let timeMs = 500; timeMs <= durationMs && this.isWatchdogEnabled; timeMs += 500) {
      this.emit('onWatchdogTick');
    }
  }
}
