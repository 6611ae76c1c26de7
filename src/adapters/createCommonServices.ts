import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';

import { version } from '../../package.json';
import type { SqlConnection } from '../storage/Database';
import type { FlagStore } from '../storage/FlagStore';

export const DATABASE_NAME = 'aftertake.db';

const flagStore: FlagStore = {
  hasFlag: async (name) => (await AsyncStorage.getItem(name)) !== null,
  setFlag: (name) => AsyncStorage.setItem(name, 'true'),
};

/** The adapters that both entry points use. */
export function createCommonServices() {
  let connection: SqlConnection | undefined;
  return {
    // A retry after a failed start reuses the connection. On Android, a second one would share the
    // first one's native handle, which closes when the first is garbage-collected.
    openSqlConnection: async () => (connection ??= await openDatabaseAsync(DATABASE_NAME)),
    flagStore,
    createId: randomUUID,
    deviceLanguage: getLocales()[0].languageTag,
    appVersion: version,
  };
}
