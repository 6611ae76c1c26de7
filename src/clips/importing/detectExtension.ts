import { getExtension } from '../fileNames';

export const FILE_HEADER_BYTE_COUNT = 64;

/** Magic numbers, matched against the header with one character for each byte. The first match wins. */
const CONTAINER_PATTERNS: readonly [extension: string, pattern: RegExp][] = [
  ['mov', /^.{4}(ftypqt|moov|mdat|wide|free)/s],
  ['3gp', /^.{4}ftyp3g/s],
  ['mp4', /^.{4}ftyp/s],
  ['wav', /^(RIFF|RF64).{4}WAVE/s],
  ['avi', /^RIFF.{4}AVI /s],
  ['aiff', /^FORM.{4}AIF[FC]/s],
  ['caf', /^caff/],
  ['flac', /^fLaC/],
  ['ogg', /^OggS/],
  ['amr', /^#!AMR/],
  ['webm', /^\x1a\x45\xdf\xa3.*webm/s],
  ['mkv', /^\x1a\x45\xdf\xa3/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['mp3', /^\xff[\xe0-\xff]/],
];

/** Formats other than MP3 that can follow an ID3 tag. The tag hides their magic number. */
const OTHER_ID3_EXTENSIONS = ['aac', 'flac'];

/**
 * Returns the extension of the container that `header` starts, or that of `fileName` for an
 * unknown container. iOS selects its parser by the extension, so a wrong one would not play.
 */
export function detectExtension(header: Uint8Array, fileName: string): string {
  const headerText = String.fromCharCode(...header);
  const nameExtension = getExtension(fileName);
  if (headerText.startsWith('ID3')) {
    return OTHER_ID3_EXTENSIONS.includes(nameExtension) ? nameExtension : 'mp3';
  }
  const container = CONTAINER_PATTERNS.find(([, pattern]) => pattern.test(headerText));
  return container?.[0] ?? (nameExtension || 'bin');
}
