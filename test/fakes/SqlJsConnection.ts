import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/storage/Database';

let sqlJsPromise: ReturnType<typeof initSqlJs> | undefined;

/** Opens an in-memory database on real SQLite, compiled to WebAssembly. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  sqlJsPromise ??= initSqlJs();
  const database = new (await sqlJsPromise).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
