const THUMBNAILS_DIRECTORY = 'thumbnails';
/** An extension contains a letter, so that `Take 1.2` has none. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])([a-z\d]{1,5})$/i;

export function getThumbnailPath(clipId: string): string {
  return `${THUMBNAILS_DIRECTORY}/${clipId}.jpg`;
}

/** Returns the extension in lower case without its period, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}
