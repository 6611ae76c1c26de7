export type ClipType = 'audio' | 'video';
export type TranscriptStatus = 'none' | 'pending' | 'done' | 'failed' | 'unsupported';
/** Where the assistant's result was made. */
export type AssistantSource = 'device' | 'cloud';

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
  summarySource: AssistantSource | null;
  sizeBytes: number;
  /** A JPEG, relative to the document directory. Null for audio, or when extraction failed. */
  thumbnailPath: string | null;
};

export const TAG_COLORS = [
  'purple',
  'green',
  'orange',
  'blue',
  'pink',
  'teal',
  'yellow',
  'gray',
] as const;
export type TagColor = (typeof TAG_COLORS)[number];

export type Tag = { id: string; name: string; color: TagColor };

export type Marker = { id: string; clipId: string; offsetMs: number; label: string };

export type TranscriptSegment = {
  id: string;
  clipId: string;
  startMs: number;
  endMs: number;
  text: string;
  language: string;
};

export type ActionItem = {
  id: string;
  clipId: string;
  text: string;
  done: boolean;
  source: AssistantSource;
};

export type NewMarker = Pick<Marker, 'offsetMs' | 'label'>;
export type NewTranscriptSegment = Omit<TranscriptSegment, 'id' | 'clipId'>;
/** `source` defaults to `device`. */
export type NewActionItem = Pick<ActionItem, 'text' | 'done'> & { source?: AssistantSource };

/**
 * A clip to insert. `createdAt` defaults to now. `transcriptStatus` defaults to `done` when
 * `transcriptSegments` is not empty.
 */
export type NewClip = Pick<
  Clip,
  'id' | 'title' | 'type' | 'filePath' | 'durationMs' | 'origin' | 'sizeBytes'
> &
  Partial<Clip> & {
    /** In the format of `media/peaks.ts`. */
    peaks: Uint8Array;
    markers?: readonly NewMarker[];
    transcriptSegments?: readonly NewTranscriptSegment[];
    actionItems?: readonly NewActionItem[];
  };

export type ClipChanges = Partial<
  Pick<Clip, 'title' | 'notes' | 'favorite' | 'transcriptStatus' | 'summary' | 'summarySource'>
>;
