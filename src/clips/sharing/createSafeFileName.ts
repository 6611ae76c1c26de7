import sanitizeFilename from 'sanitize-filename';

import { i18next } from '../../i18n/i18n';

/** At four UTF-8 bytes each, this leaves room for an extension within the limit of 255 bytes. */
const MAXIMUM_CODE_POINT_COUNT = 60;

/** Returns a name after `title` that is valid on iOS, Android and Windows, and is not hidden. */
export function createSafeFileName(title: string, extension: string): string {
  const words = sanitizeFilename(title, { replacement: ' ' })
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...words].slice(0, MAXIMUM_CODE_POINT_COUNT).join('').trim();
  return `${baseName || i18next.t('library:untitledClip')}.${extension}`;
}
