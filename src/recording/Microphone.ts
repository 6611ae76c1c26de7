/** `noSignal`: no samples arrived for two seconds. `systemReset`: the audio service restarted. */
export type MicrophoneInterruption = 'call' | 'otherApp' | 'noSignal' | 'systemReset';

export type MicrophoneListener = {
  /** Receives about 100 ms of mono audio. `samples` is valid only during the call. */
  onSamples: (samples: Int16Array, sampleRate: number) => void;
  /** No samples follow until the next `startStream`. Frames that the system silenced are dropped. */
  onInterruption: (reason: MicrophoneInterruption) => void;
  /** The call or the other app has released the microphone. */
  onInterruptionEnd: () => void;
};

/** One continuous stream, which also runs with the screen locked. */
export type Microphone = {
  /** Also restarts an interrupted stream. Rejects when the microphone is unavailable. */
  startStream: (listener: MicrophoneListener) => Promise<void>;
  /** Ends the recording, including Android's foreground service. */
  stopStream: () => Promise<void>;
};
