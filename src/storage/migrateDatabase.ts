import { runAtomically, type SqlConnection } from './Database';
import { CLIP_TABLES_SQL } from './migrations/001/clipTables';
import { PREFERENCE_TABLES_SQL } from './migrations/001/preferenceTables';
import { RECORDING_TABLES_SQL } from './migrations/001/recordingTables';

/** Entry N upgrades `user_version` N to N + 1. Append entries; never edit a released one. */
const MIGRATIONS = [[CLIP_TABLES_SQL, RECORDING_TABLES_SQL, PREFERENCE_TABLES_SQL].join('\n')];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version=${storedVersion} exceeds supportedVersion=${supportedVersion}`);
  }
}

export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  const [{ user_version: storedVersion }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await runAtomically(connection, () =>
      connection.execAsync(`${migrations[version]}\nPRAGMA user_version = ${version + 1};`),
    );
  }
}
