export const CLIPS_DIRECTORY = 'clips';
export const BUFFER_DIRECTORY = 'buffer';
/** Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** `extension` has no leading period. */
export function getClipPath(clipId: string, extension: string): string {
  return `${CLIPS_DIRECTORY}/${clipId}.${extension}`;
}

export function getTemporaryPath(name: string): string {
  return `${TEMPORARY_DIRECTORY}/${name}`;
}
