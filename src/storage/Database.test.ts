import { openSqlJsConnection } from '../../test/fakes/SqlJsConnection';

import { createDatabase } from './Database';

async function openNumberDatabase() {
  const connection = await openSqlJsConnection();
  await connection.execAsync('CREATE TABLE numbers (value INTEGER)');
  return createDatabase(connection);
}

test('rolls back a transaction that throws', async () => {
  const database = await openNumberDatabase();

  const result = database.runTransaction(['numbers'], async (transaction) => {
    await transaction.runStatement('INSERT INTO numbers VALUES (1)');
    throw new Error('injected failure');
  });

  await expect(result).rejects.toThrow('injected failure');
  expect(await database.readRows('SELECT value FROM numbers')).toEqual([]);
});

test('hides uncommitted rows from a concurrent read', async () => {
  const database = await openNumberDatabase();
  let concurrentRead: Promise<unknown> = Promise.resolve();

  await database.runTransaction(['numbers'], async (transaction) => {
    await transaction.runStatement('INSERT INTO numbers VALUES (1)');
    concurrentRead = database.readRows('SELECT value FROM numbers');
    await transaction.runStatement('UPDATE numbers SET value = 2');
  });

  expect(await concurrentRead).toEqual([{ value: 2 }]);
});

test('reports the changed tables after the commit', async () => {
  const database = await openNumberDatabase();
  const listener = jest.fn();
  database.addChangeListener(listener);

  await database.runTransaction(['numbers'], (transaction) =>
    transaction.runStatement('INSERT INTO numbers VALUES (1)'),
  );

  expect(listener.mock.calls).toEqual([[['numbers']]]);
});
