import type { Tag } from './Clip';
import { foldCase } from './search/normalizeSearchText';

export const MAXIMUM_TAG_NAME_LENGTH = 30;

export type TagNameProblem = 'empty' | 'tooLong' | 'duplicate';

export class TagNameError extends Error {
  constructor(
    readonly problem: TagNameProblem,
    tagName: string,
  ) {
    super(`Invalid tag name: problem=${problem}, name=${JSON.stringify(tagName)}`);
  }
}

/** Returns the form that is stored: composed, with single spaces between words and none around. */
export function normalizeTagName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function findTagByName(tags: readonly Tag[], name: string): Tag | undefined {
  const foldedName = foldCase(normalizeTagName(name));
  return tags.find((tag) => foldCase(tag.name) === foldedName);
}

/** Returns null for a valid `name`. `otherTags` excludes the tag that is being renamed. */
export function findTagNameProblem(name: string, otherTags: readonly Tag[]): TagNameProblem | null {
  const codePointCount = [...normalizeTagName(name)].length;
  if (codePointCount === 0) return 'empty';
  if (codePointCount > MAXIMUM_TAG_NAME_LENGTH) return 'tooLong';
  return findTagByName(otherTags, name) ? 'duplicate' : null;
}
