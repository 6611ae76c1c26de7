import type { MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import type { SqlConnection } from '../../src/storage/Database';
import type { TestStorage } from '../helpers/createTestServices';

export type FaultyStorage = ReturnType<typeof createFaultyStorage>;

/**
 * One process's access to `storage`. Each file change and SQL statement is a step, before which the
 * process can be killed. A killed process changes nothing more, and its promises never settle.
 */
export function createFaultyStorage(storage: TestStorage) {
  const { fileStore, connection } = storage;
  let stepsUntilKill = Infinity;
  let writesUntilFailure = Infinity;
  let isKilled = false;

  function takeStep(): boolean {
    if (stepsUntilKill-- === 0) isKilled = true;
    return !isKilled;
  }

  function checkWriteFailure(): void {
    if (writesUntilFailure-- === 0) throw new Error('Injected write failure');
  }

  function runWrite(write: () => void): void {
    if (!takeStep()) return;
    checkWriteFailure();
    write();
  }

  async function runAsyncStep<Result>(step: () => Promise<Result>): Promise<Result> {
    return takeStep() ? step() : new Promise(() => {});
  }

  function wrapAsyncWrite(write: (source: string, destination: string) => Promise<void>) {
    return (source: string, destination: string) =>
      runAsyncStep(() => {
        checkWriteFailure();
        return write(source, destination);
      });
  }

  const faultyFileStore: MemoryFileStore = {
    ...fileStore,
    writeBytes: (path, bytes) => runWrite(() => fileStore.writeBytes(path, bytes)),
    openForAppend: (path) => {
      runWrite(() => fileStore.openForAppend(path));
      return {
        appendBytes: (bytes) => runWrite(() => fileStore.openForAppend(path).appendBytes(bytes)),
        closeFile: () => undefined,
      };
    },
    moveFile: wrapAsyncWrite(fileStore.moveFile),
    copyFile: wrapAsyncWrite(fileStore.copyFile),
    moveExternalFile: wrapAsyncWrite(fileStore.moveExternalFile),
    copyExternalFile: wrapAsyncWrite(fileStore.copyExternalFile),
    deletePath: (path) => {
      if (takeStep()) fileStore.deletePath(path);
    },
  };

  const faultyConnection: SqlConnection = {
    execAsync: (sql) =>
      runAsyncStep(() => {
        if (sql === 'COMMIT') checkWriteFailure();
        return connection.execAsync(sql);
      }),
    runAsync: (sql, parameters) =>
      runAsyncStep(() => {
        if (fileStore.getFreeBytes() === 0) throw new Error('database or disk is full');
        checkWriteFailure();
        return connection.runAsync(sql, parameters);
      }),
    getAllAsync: (sql, parameters) => runAsyncStep(() => connection.getAllAsync(sql, parameters)),
  };

  return {
    storage: { ...storage, fileStore: faultyFileStore, connection: faultyConnection },
    isKilled: () => isKilled,
    killAfterSteps: (stepCount: number) => void (stepsUntilKill = stepCount),
    failWriteAfter: (writeCount: number) => void (writesUntilFailure = writeCount),
    clearFaults: () => {
      stepsUntilKill = Infinity;
      writesUntilFailure = Infinity;
    },
    /** Kills the process, and rolls back its open transaction as SQLite does at the next open. */
    endProcess: async () => {
      isKilled = true;
      await connection.execAsync('ROLLBACK').catch(() => undefined);
    },
  };
}
