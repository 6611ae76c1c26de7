import { Mutex } from 'async-mutex';
import { AudioModule, type AudioStreamBuffer } from 'expo-audio';

import { AudioSessionModule } from '../../../modules/audio-session';
import type {
  Microphone,
  MicrophoneInterruption,
  MicrophoneListener,
} from '../../recording/Microphone';

const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'int16' };

/**
 * Five ticks span four 500 ms intervals. Ticks and buffers share one event queue, so a blocked
 * JavaScript thread delays both and is not mistaken for a stall.
 */
const STALL_TICK_COUNT = 5;

/** `silenced` is Android's interruption: the stream keeps running, which reveals when it ends. */
type Phase = 'stopped' | 'streaming' | 'silenced' | 'interrupted';

/** The patch of expo-audio adds `isSilenced` on Android. */
type PatchedStreamBuffer = AudioStreamBuffer & { isSilenced?: boolean };

function trimTrailingZeros(samples: Int16Array): Int16Array {
  let length = samples.length;
  while (length > 0 && samples[length - 1] === 0) length--;
  return samples.subarray(0, length);
}

function getTakeoverReason(): MicrophoneInterruption {
  return AudioSessionModule.isCallActive() ? 'call' : 'otherApp';
}

/** Call once per JavaScript runtime: the stream and its listeners live as long as the runtime. */
export function createMicrophone(): Microphone {
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  // `stream.stop()` does nothing while `stream.start()` is pending, so the calls must not overlap.
  const streamMutex = new Mutex();
  let listener: MicrophoneListener | undefined;
  let phase: Phase = 'stopped';
  let ticksSinceBuffer = 0;

  function setPhase(nextPhase: Phase): void {
    phase = nextPhase;
    ticksSinceBuffer = 0;
    AudioSessionModule.setWatchdogEnabled(phase === 'streaming');
  }

  function releaseMicrophone(): void {
    setPhase('interrupted');
    void streamMutex.runExclusive(() => {
      if (phase === 'interrupted') stream.stop();
    });
  }

  function interruptStream(reason: MicrophoneInterruption): void {
    if (phase !== 'streaming') return;
    releaseMicrophone();
    listener?.onInterruption(reason);
  }

  function restartEngine(): void {
    void streamMutex.runExclusive(async () => {
      if (phase !== 'streaming') return;
      stream.stop();
      // A new route can lack an input for a moment. Each watchdog tick retries, until the stall.
      await stream.start().catch(() => {});
    });
  }

  function handleBuffer({ data, sampleRate, isSilenced }: PatchedStreamBuffer): void {
    ticksSinceBuffer = 0;
    if (phase === 'streaming' && !isSilenced) {
      listener?.onSamples(new Int16Array(data), sampleRate);
    } else if (phase === 'streaming') {
      // The system began to silence the stream partway through this buffer.
      const audibleSamples = trimTrailingZeros(new Int16Array(data));
      setPhase('silenced');
      if (audibleSamples.length > 0) listener?.onSamples(audibleSamples, sampleRate);
      listener?.onInterruption(getTakeoverReason());
    } else if (phase === 'silenced' && !isSilenced) {
      releaseMicrophone();
      listener?.onInterruptionEnd();
    }
  }

  function handleWatchdogTick(): void {
    ticksSinceBuffer++;
    if (ticksSinceBuffer >= STALL_TICK_COUNT) interruptStream('noSignal');
    else if (!stream.isStreaming && !streamMutex.isLocked()) restartEngine();
  }

  async function endCapture(): Promise<void> {
    setPhase('stopped');
    stream.stop();
    await AudioSessionModule.endCapture();
  }

  async function beginCapture(nextListener: MicrophoneListener): Promise<void> {
    const isResuming = phase !== 'stopped';
    listener = nextListener;
    // After an interruption on iOS the engine has stopped, but `start()` still sees a running stream.
    stream.stop();
    try {
      await AudioSessionModule.beginCapture();
      setPhase('streaming');
      await stream.start();
    } catch (error) {
      // Android cannot start its service again from the background, so a failed resume keeps it.
      if (isResuming) setPhase('interrupted');
      else await endCapture();
      throw error;
    }
  }

  stream.addListener('audioStreamBuffer', handleBuffer);
  AudioSessionModule.addListener('onWatchdogTick', handleWatchdogTick);
  AudioSessionModule.addListener('onEngineConfigurationChange', restartEngine);
  AudioSessionModule.addListener('onMediaServicesReset', () => interruptStream('systemReset'));
  AudioSessionModule.addListener('onInterruptionBegan', () => interruptStream(getTakeoverReason()));
  AudioSessionModule.addListener('onInterruptionEnded', () => {
    if (phase === 'interrupted') listener?.onInterruptionEnd();
  });

  return {
    startStream: (nextListener) => streamMutex.runExclusive(() => beginCapture(nextListener)),
    stopStream: () => streamMutex.runExclusive(endCapture),
  };
}
