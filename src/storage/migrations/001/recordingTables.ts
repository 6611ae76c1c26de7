export const RECORDING_TABLES_SQL = `
CREATE TABLE current_buffer (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  buffer_id TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('audio', 'video')),
  sample_rate INTEGER NOT NULL,
  is_stopped INTEGER NOT NULL,
  markers_json TEXT NOT NULL,
  capture_starts_json TEXT NOT NULL
);

-- No foreign key: a job outlives the current_buffer row that it was requested from.
CREATE TABLE save_jobs (
  sequence_number INTEGER PRIMARY KEY,
  clip_id TEXT NOT NULL UNIQUE,
  buffer_id TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('audio', 'video')),
  sample_rate INTEGER NOT NULL,
  start_frame INTEGER NOT NULL,
  end_frame INTEGER NOT NULL,
  markers_json TEXT NOT NULL,
  captured_at TEXT NOT NULL,
  audio_bit_rate INTEGER NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0
);
`;
