export const CLIP_TABLES_SQL = `
CREATE TABLE clips (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('audio', 'video')),
  file_path TEXT NOT NULL,
  duration_ms INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  origin TEXT NOT NULL CHECK (origin IN ('buffer', 'imported', 'edited')),
  -- No foreign key: the value remains after the original is deleted.
  source_clip_id TEXT,
  favorite INTEGER NOT NULL DEFAULT 0,
  notes TEXT NOT NULL DEFAULT '',
  transcript_status TEXT NOT NULL DEFAULT 'none'
    CHECK (transcript_status IN ('none', 'pending', 'done', 'failed', 'unsupported')),
  summary TEXT,
  summary_source TEXT CHECK (summary_source IN ('device', 'cloud')),
  size_bytes INTEGER NOT NULL,
  thumbnail_path TEXT,
  -- A few peaks for the library's rows, which never read clip_waveforms.
  overview_peaks_json TEXT NOT NULL
);
CREATE INDEX clips_by_date ON clips (created_at, id);

CREATE TABLE clip_waveforms (
  clip_id TEXT PRIMARY KEY NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
  peaks BLOB
);

-- The text in both search tables is from normalizeSearchText. This table has one row for each clip,
-- stored in the order of the results, so that a search is one sequential scan.
CREATE TABLE clip_search_entries (
  created_at TEXT NOT NULL,
  clip_id TEXT NOT NULL UNIQUE REFERENCES clips (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  notes TEXT NOT NULL,
  -- A Bloom filter of the transcript's substrings; see textSignature.ts.
  transcript_signature BLOB,
  PRIMARY KEY (created_at, clip_id)
) WITHOUT ROWID;

CREATE TABLE transcript_search_texts (
  clip_id TEXT PRIMARY KEY NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
  text TEXT NOT NULL
);

-- The files of deleted clips, until they are removed from the disk.
CREATE TABLE pending_file_deletions (
  path TEXT PRIMARY KEY NOT NULL
);

CREATE TABLE tags (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  -- From foldCase: COLLATE NOCASE folds ASCII only.
  folded_name TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL
);

CREATE TABLE clip_tags (
  clip_id TEXT NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
  tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  PRIMARY KEY (clip_id, tag_id)
);
CREATE INDEX clip_tags_by_tag ON clip_tags (tag_id);

CREATE TABLE markers (
  id TEXT PRIMARY KEY NOT NULL,
  clip_id TEXT NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
  offset_ms INTEGER NOT NULL,
  label TEXT NOT NULL
);
CREATE INDEX markers_by_clip ON markers (clip_id, offset_ms);

CREATE TABLE transcript_segments (
  id TEXT PRIMARY KEY NOT NULL,
  clip_id TEXT NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
  start_ms INTEGER NOT NULL,
  end_ms INTEGER NOT NULL,
  text TEXT NOT NULL,
  language TEXT NOT NULL,
  -- The segment's range in transcript_search_texts.text, in code points.
  search_start INTEGER NOT NULL,
  search_end INTEGER NOT NULL
);
CREATE INDEX transcript_segments_by_clip ON transcript_segments (clip_id, start_ms);

CREATE TABLE action_items (
  id TEXT PRIMARY KEY NOT NULL,
  clip_id TEXT NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  text TEXT NOT NULL,
  done INTEGER NOT NULL DEFAULT 0,
  source TEXT NOT NULL CHECK (source IN ('device', 'cloud'))
);
CREATE INDEX action_items_by_clip ON action_items (clip_id, sort_index);
`;
