export const CLIPS_DIRECTORY = 'clips';
export const BUFFER_DIRECTORY = 'buffer';
/** One empty file per clip whose deletion started on a full disk. */
export const TOMBSTONE_DIRECTORY = 'tombstones';
/** Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** `extension` has no leading period. */
export function getClipPath(clipId: string, extension: string): string {
  return `${CLIPS_DIRECTORY}/${clipId}.${extension}`;
}

export function getTombstonePath(clipId: string): string {
  return `${TOMBSTONE_DIRECTORY}/${clipId}`;
}

export function getTemporaryPath(name: string): string {
  return `${TEMPORARY_DIRECTORY}/${name}`;
}
