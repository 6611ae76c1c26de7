import type { Services } from './services';
import { startRuntime, type Runtime } from './startRuntime';

const runtimePromises = new WeakMap<Services, Promise<Runtime>>();

/** Starts the runtime on the first call. After a failed start, the next call tries again. */
export function getRuntime(services: Services): Promise<Runtime> {
  let runtimePromise = runtimePromises.get(services);
  if (!runtimePromise) {
    runtimePromise = startRuntime(services);
    runtimePromises.set(services, runtimePromise);
    runtimePromise.catch(() => runtimePromises.delete(services));
  }
  return runtimePromise;
}
