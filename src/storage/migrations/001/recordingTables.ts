export const RECORDING_TABLES_SQL = ``;
