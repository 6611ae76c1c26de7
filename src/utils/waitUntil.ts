import type { Unsubscribe } from './createEmitter';

/** Uses no timer, because Android pauses timers in the background. */
export function waitUntil(isMet: () => boolean, subscribe: (onChange: () => void) => Unsubscribe) {
  return new Promise<void>((resolve) => {
    if (isMet()) return resolve();
    const unsubscribe = subscribe(() => {
      if (!isMet()) return;
      unsubscribe();
      resolve();
    });
  });
}
