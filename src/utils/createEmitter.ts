export type Unsubscribe = () => void;

export type Emitter<Event> = {
  emitEvent: (event: Event) => void;
  addListener: (listener: (event: Event) => void) => Unsubscribe;
};

/** A listener's exception is logged and never reaches the emitter, whose work is already done. */
export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emitEvent: (event) => {
      for (const listener of [...listeners]) {
        try {
          listener(event);
        } catch (error) {
          console.error('An event listener threw', error);
        }
      }
    },
    addListener: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
