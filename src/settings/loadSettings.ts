import { createStore, type StoreApi } from 'zustand';

import type { Database } from '../storage/Database';

import { createSettingsSchema, type Settings } from './Settings';

export type SettingsRepository = {
  store: StoreApi<Settings>;
  /** Updates `store` after the commit, so that the screens never show an unsaved value. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};

export async function loadSettings(
  database: Database,
  deviceLanguage: string,
): Promise<SettingsRepository> {
  const rows = await database.readRows<{ name: string; value_json: string }>(
    'SELECT name, value_json FROM settings',
  );
  const storedValues = Object.fromEntries(
    rows.map((row) => [row.name, JSON.parse(row.value_json)]),
  );
  const store = createStore(() => createSettingsSchema(deviceLanguage).parse(storedValues));

  return {
    store,
    updateSettings: async (changes) => {
      await database.runTransaction(['settings'], async (transaction) => {
        for (const [name, value] of Object.entries(changes)) {
          await transaction.runStatement(
            'INSERT OR REPLACE INTO settings (name, value_json) VALUES (?, ?)',
            [name, JSON.stringify(value)],
          );
        }
      });
      store.setState(changes);
    },
  };
}
