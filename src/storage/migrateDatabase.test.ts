import { openSqlJsConnection } from '../../test/fakes/SqlJsConnection';

import { migrateDatabase, NewerDatabaseError } from './migrateDatabase';

const FIRST_MIGRATION = 'CREATE TABLE numbers (value INTEGER); INSERT INTO numbers VALUES (1);';
const SECOND_MIGRATION = 'UPDATE numbers SET value = value + 1;';

async function openAtFirstVersion() {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  return connection;
}

test('runs only the migrations after the stored version', async () => {
  const connection = await openAtFirstVersion();

  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await connection.getAllAsync('SELECT value FROM numbers', [])).toEqual([{ value: 2 }]);
});

test('keeps the data unchanged when a migration fails', async () => {
  const connection = await openAtFirstVersion();

  const migration = migrateDatabase(connection, [FIRST_MIGRATION, `${SECOND_MIGRATION} INVALID;`]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await connection.getAllAsync('SELECT value FROM numbers', [])).toEqual([{ value: 1 }]);
});

test('refuses a database from a newer version', async () => {
  const connection = await openAtFirstVersion();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(NewerDatabaseError);
});

test('enables foreign keys', async () => {
  const connection = await openAtFirstVersion();

  expect(await connection.getAllAsync('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
});
