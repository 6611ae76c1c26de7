import type { NewActionItem } from '../clips/Clip';
import { normalizeSearchText } from '../clips/search/normalizeSearchText';

function getComparisonKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s.,!?;:'’"。、，！？-]/g, '');
}

/** Keeps the stored items that are done, followed by the generated items that do not repeat one. */
export function mergeActionItems(
  storedItems: readonly NewActionItem[],
  generatedItems: readonly NewActionItem[],
): NewActionItem[] {
  const itemsByKey = new Map<string, NewActionItem>();
  for (const item of [...storedItems.filter(({ done }) => done), ...generatedItems]) {
    const key = getComparisonKey(item.text);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}
