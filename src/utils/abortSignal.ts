// React Native's AbortSignal has neither `throwIfAborted` nor `reason`.

export class AbortedError extends Error {
  constructor() {
    super('The operation was aborted');
  }
}

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AbortedError();
}

/** Rejects as soon as `signal` aborts. For operations that cannot be stopped, which continue. */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAborted = () => reject(new AbortedError());
    if (signal.aborted) rejectAborted();
    signal.addEventListener('abort', rejectAborted);
    void operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAborted));
  });
}

export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return rejectOnAbort(new Promise((resolve) => setTimeout(resolve, delayMs)), signal);
}
