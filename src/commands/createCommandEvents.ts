import { createEmitter, type Emitter } from '../utils/createEmitter';

import type { CommandEvent } from './CommandResults';

const MAXIMUM_REPLAY_AGE_MS = 30_000;

/** A recovered save can finish before the first render, so a new listener gets what was missed. */
export function createCommandEvents(): Emitter<CommandEvent> {
  const emitter = createEmitter<CommandEvent>();
  let listenerCount = 0;
  let missed: { event: CommandEvent; emittedAtMs: number } | null = null;

  return {
    emitEvent: (event) => {
      missed = listenerCount === 0 ? { event, emittedAtMs: Date.now() } : null;
      emitter.emitEvent(event);
    },
    addListener: (listener) => {
      const unsubscribe = emitter.addListener(listener);
      listenerCount++;
      if (missed && Date.now() - missed.emittedAtMs <= MAXIMUM_REPLAY_AGE_MS)
        listener(missed.event);
      missed = null;
      return () => {
        listenerCount--;
        unsubscribe();
      };
    },
  };
}
