import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';

export type NativeEvent = [name: string, body?: object];

/** A double of expo-speech-recognition's native module, which replays a session's events. */
export class FakeSpeechRecognitionModule {
  /** The events that follow `start`. */
  sessionEvents: NativeEvent[] = [];
  startOptions: ExpoSpeechRecognitionOptions | null = null;
  readonly emitter = new EventEmitter();

  getSupportedLocales = jest.fn();
  androidTriggerOfflineModelDownload = jest.fn();

  addListener(name: string, listener: (body: object) => void) {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  start(options: ExpoSpeechRecognitionOptions): void {
    this.startOptions = options;
    void this.emitEvents(this.sessionEvents);
  }

  abort(): void {
    void this.emitEvents([createErrorEvent('aborted'), ['audioend'], ['end']]);
  }

  private async emitEvents(events: NativeEvent[]): Promise<void> {
    for (const [name, body] of events) {
      await Promise.resolve();
      // Node throws for an `error` event without a listener.
      if (this.emitter.listenerCount(name) > 0) this.emitter.emit(name, body);
    }
  }
}

export function createErrorEvent(error: string): NativeEvent {
  return ['error', { error, message: error }];
}

export function createResultEvent(
  transcript: string,
  words: [text: string, startMs: number, endMs: number][] = [],
  isFinal = true,
): NativeEvent {
  const segments = words.map(([segment, startTimeMillis, endTimeMillis]) => ({
    segment,
    startTimeMillis,
    endTimeMillis,
    confidence: 1,
  }));
  return ['result', { isFinal, results: [{ transcript, confidence: 1, segments }] }];
}
