import { Mutex } from 'async-mutex';

import { createEmitter, type Unsubscribe } from '../utils/createEmitter';

export type SqlValue = string | number | Uint8Array | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlConnection = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
};

export type SqlReader = {
  readRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type Transaction = SqlReader & {
  /** Resolves with the number of changed rows. */
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<number>;
};

export type Database = SqlReader & {
  /**
   * Runs `operation` atomically, then reports `changedTables` to the change listeners.
   * `operation` must use its `transaction` argument: a call on the database would deadlock.
   */
  runTransaction: <Result>(
    changedTables: readonly string[],
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  addChangeListener: (listener: (changedTables: readonly string[]) => void) => Unsubscribe;
};

/** Serializes all access to `connection`, so that no query sees or joins an open transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const changeEmitter = createEmitter<readonly string[]>();
  const transaction: Transaction = {
    readRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    runStatement: async (sql, parameters = []) =>
      (await connection.runAsync(sql, parameters)).changes,
  };

  return {
    readRows: (sql, parameters) => mutex.runExclusive(() => transaction.readRows(sql, parameters)),
    runTransaction: async (changedTables, operation) => {
      const result = await mutex.runExclusive(() =>
        runAtomically(connection, () => operation(transaction)),
      );
      changeEmitter.emitEvent(changedTables);
      return result;
    },
    addChangeListener: changeEmitter.addListener,
  };
}

export async function runAtomically<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL, and ROLLBACK then fails. Report the first error.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
