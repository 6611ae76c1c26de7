import fc from 'fast-check';

import { createMemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import type { SqlConnection } from '../../src/storage/Database';
import { createTestStorage } from '../helpers/createTestServices';

import { FaultSimulation } from './FaultSimulation';
import { stepArbitrary } from './operationArbitrary';

const SEED = Number(process.env.FAULT_SEED ?? 20_270_104);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 2000);
const TIMEOUT_MS = RUN_COUNT * 300;

/** sql.js does not free a database that is never closed, so all sequences share one. */
async function deleteAllRows(connection: SqlConnection): Promise<void> {
  await connection.execAsync('ROLLBACK').catch(() => undefined);
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  for (const { name } of tables) await connection.execAsync(`DELETE FROM ${name}`);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(
  'keeps every acknowledged clip and a consistent disk through random faults',
  async () => {
    const storage = await createTestStorage();
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 24, size: 'max' });

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      jest.clearAllTimers();
      await deleteAllRows(storage.connection);
      const simulation = new FaultSimulation({ ...storage, fileStore: createMemoryFileStore() });
      await simulation.launchRuntime();
      await simulation.runStep({ type: 'start' }, true);

      for (const { operation, waitsForIdle } of steps)
        await simulation.runStep(operation, waitsForIdle);

      await simulation.checkInvariants();
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
