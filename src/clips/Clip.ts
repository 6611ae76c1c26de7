export type ClipType = 'audio' | 'video';
export type TranscriptStatus = 'none' | 'pending' | 'done' | 'failed' | 'unsupported';

export type Clip = {
  id: string;
  title: string;
  type: ClipType;
  /** Relative to the document directory. */
  filePath: string;
  durationMs: number;
  /** An ISO time. */
  createdAt: string;
  origin: 'buffer' | 'imported' | 'edited';
  sourceClipId: string | null;
  favorite: boolean;
  notes: string;
  tagIds: string[];
  transcriptStatus: TranscriptStatus;
  summary: string | null;
  summarySource: 'device' | 'cloud' | null;
  sizeBytes: number;
};

export type Tag = { id: string; name: string; color: string };

export type Marker = { id: string; clipId: string; offsetMs: number; label: string };

export type TranscriptSegment = {
  id: string;
  clipId: string;
  startMs: number;
  endMs: number;
  text: string;
  language: string;
};

export type ActionItem = { id: string; clipId: string; text: string; done: boolean };
