import { startRuntime, type Runtime } from '../../src/startRuntime';

import { createTestServices, type TestServices } from './createTestServices';

export type TestRuntime = Omit<Runtime, 'services'> & { services: TestServices };

export type TestRuntimeOptions = { services?: TestServices; isPremium?: boolean };

/** Starts the real runtime on fakes and real SQLite, without rendering. */
export async function startTestRuntime(options: TestRuntimeOptions = {}): Promise<TestRuntime> {
  const services = options.services ?? (await createTestServices());
  const runtime = await startRuntime(services);
  if (options.isPremium) await runtime.purchases.purchasePremium();
  return { ...runtime, services };
}
