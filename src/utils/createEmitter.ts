export type Unsubscribe = () => void;

export type Emitter<Event> = {
  emitEvent: (event: Event) => void;
  addListener: (listener: (event: Event) => void) => Unsubscribe;
};

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emitEvent: (event) => [...listeners].forEach((listener) => listener(event)),
    addListener: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
