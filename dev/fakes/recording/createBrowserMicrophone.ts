import type {
  Microphone,
  MicrophoneInterruption,
  MicrophoneListener,
} from '../../../src/recording/Microphone';

import { generateSpeechSignal } from './generateSpeechSignal';
import { openComputerMicrophone } from './openComputerMicrophone';

export const BROWSER_SAMPLE_RATE = 48_000;
const CHUNK_MS = 100;

/** The computer's microphone, or a generated signal when there is none or access is refused. */
export function createBrowserMicrophone() {
  let listener: MicrophoneListener | null = null;
  let closeSource: (() => void) | null = null;
  let generatedFrameCount = 0;

  function emitSamples(samples: Int16Array): void {
    if (closeSource) listener?.onSamples(samples, BROWSER_SAMPLE_RATE);
  }

  function emitSeconds(durationSec: number): void {
    const frameCount = Math.round(durationSec * BROWSER_SAMPLE_RATE);
    emitSamples(generateSpeechSignal(generatedFrameCount, frameCount, BROWSER_SAMPLE_RATE));
    generatedFrameCount += frameCount;
  }

  function openGeneratedSource(): () => void {
    // A hidden tab throttles timers, so each tick emits all the time that has passed.
    let previousTickMs = performance.now();
    const timer = setInterval(() => {
      const tickMs = performance.now();
      emitSeconds((tickMs - previousTickMs) / 1000);
      previousTickMs = tickMs;
    }, CHUNK_MS);
    return () => clearInterval(timer);
  }

  function stopSource(): void {
    closeSource?.();
    closeSource = null;
  }

  const microphone = {
    /** Avoids the browser's permission prompt, for scenarios that record before the first render. */
    usesGeneratedSignal: false,
    startStream: async (newListener: MicrophoneListener) => {
      stopSource();
      listener = newListener;
      closeSource = microphone.usesGeneratedSignal
        ? openGeneratedSource()
        : await openComputerMicrophone(BROWSER_SAMPLE_RATE, emitSamples).catch(openGeneratedSource);
    },
    stopStream: async () => {
      stopSource();
      listener = null;
    },
    /** Adds `durationSec` of the generated signal at once, while the stream runs. */
    emitSeconds,
    emitInterruption: (reason: MicrophoneInterruption = 'call') => {
      stopSource();
      listener?.onInterruption(reason);
    },
    emitInterruptionEnd: () => listener?.onInterruptionEnd(),
  };
  return microphone satisfies Microphone;
}
