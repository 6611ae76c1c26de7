import type { Database } from '../../storage/Database';
import type { RecordingMode } from '../RecorderSession';

export type BufferMarker = { frame: number; label: string };

/** The wall-clock time of a start or resume. It is used for display, never for ranges. */
export type CaptureStart = { frame: number; epochMs: number };

export type BufferMetadata = {
  bufferId: string;
  mode: RecordingMode;
  sampleRate: number;
  /** A stopped buffer can be saved, and the next start replaces it. */
  isStopped: boolean;
  markers: readonly BufferMarker[];
  /** In frame order, and never empty. */
  captureStarts: readonly CaptureStart[];
};

type BufferRow = {
  buffer_id: string;
  mode: RecordingMode;
  sample_rate: number;
  is_stopped: number;
  markers_json: string;
  capture_starts_json: string;
};

export async function readBufferMetadata(database: Database): Promise<BufferMetadata | null> {
  const row = (await database.readRows<BufferRow>('SELECT * FROM current_buffer')).at(0);
  if (!row) return null;
  return {
    bufferId: row.buffer_id,
    mode: row.mode,
    sampleRate: row.sample_rate,
    isStopped: row.is_stopped === 1,
    markers: JSON.parse(row.markers_json),
    captureStarts: JSON.parse(row.capture_starts_json),
  };
}

/** Replaces the whole row, so one successful write makes up for every failed one before it. */
export async function writeBufferMetadata(
  database: Database,
  metadata: BufferMetadata,
): Promise<void> {
  await database.runTransaction(['current_buffer'], (transaction) =>
    transaction.runStatement(
      `INSERT OR REPLACE INTO current_buffer
         (id, buffer_id, mode, sample_rate, is_stopped, markers_json, capture_starts_json)
       VALUES (1, ?, ?, ?, ?, ?, ?)`,
      [
        metadata.bufferId,
        metadata.mode,
        metadata.sampleRate,
        Number(metadata.isStopped),
        JSON.stringify(metadata.markers),
        JSON.stringify(metadata.captureStarts),
      ],
    ),
  );
}

export async function deleteBufferMetadata(database: Database, bufferId: string): Promise<void> {
  await database.runTransaction(['current_buffer'], (transaction) =>
    transaction.runStatement('DELETE FROM current_buffer WHERE buffer_id = ?', [bufferId]),
  );
}
