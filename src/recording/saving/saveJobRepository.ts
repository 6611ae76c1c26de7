import type { RelatedWrite } from '../../clips/ClipRepository';
import type { Database } from '../../storage/Database';
import type { OffsetMarker } from '../buffer/BufferSnapshot';
import type { BufferRange } from '../buffer/frames';
import type { RecordingMode } from '../RecorderSession';

/** Everything that a save needs, so that it can finish after its buffer has been replaced. */
export type SaveJob = BufferRange & {
  clipId: string;
  mode: RecordingMode;
  sampleRate: number;
  markers: OffsetMarker[];
  /** The ISO time of the first frame. */
  capturedAt: string;
  audioBitRate: number;
  attemptCount: number;
  /** Not stored: a job that is restored after a launch decodes its output instead. */
  peaks?: Uint8Array;
  /** Not stored: the user's choice for one retry. Video that cannot be saved is left out. */
  allowsVideoLoss?: boolean;
};

type SaveJobRow = Omit<SaveJob, 'markers'> & { markersJson: string };

const CHANGED_TABLES = ['save_jobs'];

/** Returns the jobs in request order. */
export async function listSaveJobs(database: Database): Promise<SaveJob[]> {
  const rows = await database.readRows<SaveJobRow>(
    `SELECT clip_id AS clipId, buffer_id AS bufferId, mode, sample_rate AS sampleRate,
       start_frame AS startFrame, end_frame AS endFrame, markers_json AS markersJson,
       captured_at AS capturedAt, audio_bit_rate AS audioBitRate, attempt_count AS attemptCount
     FROM save_jobs ORDER BY sequence_number`,
  );
  return rows.map(({ markersJson, ...row }) => ({ ...row, markers: JSON.parse(markersJson) }));
}

export async function insertSaveJob(database: Database, job: SaveJob): Promise<void> {
  await database.runTransaction(CHANGED_TABLES, (transaction) =>
    transaction.runStatement(
      `INSERT INTO save_jobs (
         clip_id, buffer_id, mode, sample_rate, start_frame, end_frame, markers_json, captured_at,
         audio_bit_rate
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        job.clipId,
        job.bufferId,
        job.mode,
        job.sampleRate,
        job.startFrame,
        job.endFrame,
        JSON.stringify(job.markers),
        job.capturedAt,
        job.audioBitRate,
      ],
    ),
  );
}

export async function writeAttemptCount(database: Database, job: SaveJob): Promise<void> {
  await database.runTransaction(CHANGED_TABLES, (transaction) =>
    transaction.runStatement('UPDATE save_jobs SET attempt_count = ? WHERE clip_id = ?', [
      job.attemptCount,
      job.clipId,
    ]),
  );
}

export function createJobDeletion(clipId: string): RelatedWrite {
  return {
    changedTables: CHANGED_TABLES,
    writeRows: (transaction) =>
      transaction.runStatement('DELETE FROM save_jobs WHERE clip_id = ?', [clipId]),
  };
}
