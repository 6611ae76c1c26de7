import type {
  Microphone,
  MicrophoneInterruption,
  MicrophoneListener,
} from '../../../src/recording/Microphone';

/** The sample at `frame` of the counting signal. Its period is prime, so no segment repeats another. */
export function getCountingSample(frame: number): number {
  return (frame % 65_521) - 32_760;
}

/** Emits a counting signal when the test asks for it. The signal pauses while nothing streams. */
export function createFakeMicrophone() {
  let listener: MicrophoneListener | null = null;

  const microphone = {
    /** Lower than a phone's, so that long recordings stay fast. */
    sampleRate: 8000,
    isStreaming: false,
    /** Makes `startStream` reject, as it does during a call. */
    isUnavailable: false,
    startCount: 0,
    emittedFrameCount: 0,

    startStream: async (newListener: MicrophoneListener) => {
      if (microphone.isUnavailable) throw new Error('The microphone is unavailable');
      listener = newListener;
      microphone.isStreaming = true;
      microphone.startCount++;
    },
    stopStream: async () => {
      listener = null;
      microphone.isStreaming = false;
    },

    /** Emits one callback of `frameCount` samples. */
    emitFrames: (frameCount: number) => {
      if (!microphone.isStreaming) return;
      const samples = new Int16Array(frameCount);
      const firstFrame = microphone.emittedFrameCount;
      for (let index = 0; index < frameCount; index++) {
        samples[index] = getCountingSample(firstFrame + index);
      }
      microphone.emittedFrameCount += frameCount;
      listener?.onSamples(samples, microphone.sampleRate);
    },
    /** Synchronously emits `durationSec` of signal, in callbacks of at most one second. */
    emitSeconds: (durationSec: number) => {
      const { sampleRate } = microphone;
      for (let left = Math.round(durationSec * sampleRate); left > 0; left -= sampleRate) {
        microphone.emitFrames(Math.min(left, sampleRate));
      }
    },
    emitInterruption: (reason: MicrophoneInterruption = 'call') => {
      microphone.isStreaming = false;
      listener?.onInterruption(reason);
    },
    emitInterruptionEnd: () => listener?.onInterruptionEnd(),
  };
  return microphone satisfies Microphone;
}
