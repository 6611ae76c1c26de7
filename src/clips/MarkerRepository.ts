import type { Transaction } from '../storage/Database';

import type { Marker, NewMarker } from './Clip';
import type { ClipDependencies } from './ClipDependencies';

export type MarkerRepository = ReturnType<typeof createMarkerRepository>;

export function createMarkerRepository({ database, services }: ClipDependencies) {
  function listMarkers(clipId: string): Promise<Marker[]> {
    return database.readRows<Marker>(
      `SELECT id, clip_id AS clipId, offset_ms AS offsetMs, label FROM markers
       WHERE clip_id = ? ORDER BY offset_ms, rowid`,
      [clipId],
    );
  }

  async function addMarker(clipId: string, { offsetMs, label }: NewMarker): Promise<Marker> {
    const marker = { id: services.createId(), clipId, offsetMs: Math.round(offsetMs), label };
    await database.runTransaction(['markers'], (transaction) => insertMarker(transaction, marker));
    return marker;
  }

  async function renameMarker(markerId: string, label: string): Promise<void> {
    await database.runTransaction(['markers'], (transaction) =>
      transaction.runStatement('UPDATE markers SET label = ? WHERE id = ?', [label, markerId]),
    );
  }

  async function deleteMarker(markerId: string): Promise<void> {
    await database.runTransaction(['markers'], (transaction) =>
      transaction.runStatement('DELETE FROM markers WHERE id = ?', [markerId]),
    );
  }

  return { listMarkers, addMarker, renameMarker, deleteMarker };
}

export async function insertMarker(transaction: Transaction, marker: Marker): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO markers (id, clip_id, offset_ms, label) VALUES (?, ?, ?, ?)',
    [marker.id, marker.clipId, Math.round(marker.offsetMs), marker.label],
  );
}
