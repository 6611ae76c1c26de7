import { useCallback, useMemo, useState } from 'react';

import type { ClipListItem } from '../../clips/search/readClipPage';
import { useAndroidBack } from '../../components/useAndroidBack';

export type ClipSelection = ReturnType<typeof useClipSelection>;

/** The state of Select mode. `clips` holds only listed clips, so no action reaches a hidden one. */
export function useClipSelection(items: readonly ClipListItem[] | undefined) {
  const [clipIds, setClipIds] = useState<readonly string[] | null>(null);
  const isActive = clipIds !== null;
  const clips = useMemo(
    () => (items ?? []).map(({ clip }) => clip).filter(({ id }) => clipIds?.includes(id)),
    [items, clipIds],
  );

  /** Also starts Select mode. */
  const toggleClip = useCallback((clipId: string) => {
    setClipIds((ids) =>
      ids?.includes(clipId) ? ids.filter((id) => id !== clipId) : [...(ids ?? []), clipId],
    );
  }, []);

  const endSelection = useCallback(() => setClipIds(null), []);
  useAndroidBack(isActive ? endSelection : undefined);

  return {
    isActive,
    clips,
    toggleClip,
    startSelection: () => setClipIds([]),
    endSelection,
  };
}
