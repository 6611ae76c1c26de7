import type { Transaction } from '../storage/Database';

import { insertActionItems } from './ActionItemRepository';
import type { Clip, NewClip } from './Clip';
import { JSON_LIST_SQL } from './clipRows';
import { createOverviewPeaks } from './createOverviewPeaks';
import { insertMarker } from './MarkerRepository';
import { normalizeSearchText } from './search/normalizeSearchText';
import { writeTranscript } from './TranscriptRepository';

/** Inserts `newClip` into every table of `CLIP_TABLES`. */
export async function insertClipRows(
  transaction: Transaction,
  newClip: NewClip,
  createId: () => string,
): Promise<Clip> {
  const { peaks, markers = [], transcriptSegments = [], actionItems = [] } = newClip;
  const clip = applyDefaults(newClip);

  await transaction.runStatement(
    `INSERT INTO clips (
       id, title, type, file_path, duration_ms, created_at, origin, source_clip_id, favorite, notes,
       transcript_status, summary, summary_source, size_bytes, thumbnail_path, overview_peaks_json
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      clip.id,
      clip.title,
      clip.type,
      clip.filePath,
      clip.durationMs,
      clip.createdAt,
      clip.origin,
      clip.sourceClipId,
      Number(clip.favorite),
      clip.notes,
      clip.transcriptStatus,
      clip.summary,
      clip.summarySource,
      clip.sizeBytes,
      clip.thumbnailPath,
      JSON.stringify(createOverviewPeaks(peaks)),
    ],
  );
  await transaction.runStatement('INSERT INTO clip_waveforms (clip_id, peaks) VALUES (?, ?)', [
    clip.id,
    peaks,
  ]);
  await transaction.runStatement(
    'INSERT INTO clip_search_entries (created_at, clip_id, title, notes) VALUES (?, ?, ?, ?)',
    [clip.createdAt, clip.id, normalizeSearchText(clip.title), normalizeSearchText(clip.notes)],
  );
  // The SELECT skips a tag that was deleted while the clip was rendering.
  await transaction.runStatement(
    `INSERT INTO clip_tags (clip_id, tag_id) SELECT ?, id FROM tags WHERE id IN ${JSON_LIST_SQL}`,
    [clip.id, JSON.stringify(clip.tagIds)],
  );
  for (const marker of markers) {
    await insertMarker(transaction, { ...marker, id: createId(), clipId: clip.id });
  }
  if (transcriptSegments.length > 0) {
    await writeTranscript(transaction, clip.id, transcriptSegments, createId);
  }
  await insertActionItems(transaction, clip.id, actionItems, createId);
  return clip;
}

function applyDefaults(newClip: NewClip): Clip {
  return {
    id: newClip.id,
    title: newClip.title,
    type: newClip.type,
    filePath: newClip.filePath,
    durationMs: Math.round(newClip.durationMs),
    createdAt: newClip.createdAt ?? new Date().toISOString(),
    origin: newClip.origin,
    sourceClipId: newClip.sourceClipId ?? null,
    favorite: newClip.favorite ?? false,
    notes: newClip.notes ?? '',
    tagIds: newClip.tagIds ?? [],
    transcriptStatus:
      newClip.transcriptStatus ?? (newClip.transcriptSegments?.length ? 'done' : 'none'),
    summary: newClip.summary ?? null,
    summarySource: newClip.summarySource ?? null,
    sizeBytes: newClip.sizeBytes,
    thumbnailPath: newClip.thumbnailPath ?? null,
  };
}
