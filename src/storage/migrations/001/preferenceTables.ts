export const PREFERENCE_TABLES_SQL = `
CREATE TABLE settings (
  name TEXT PRIMARY KEY NOT NULL,
  value_json TEXT NOT NULL
);

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  premium INTEGER NOT NULL,
  verified_at TEXT NOT NULL
);
`;
