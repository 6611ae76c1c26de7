import { useState } from 'react';

import { useTags } from '../../clips/clipQueries';
import type { ClipFilter } from '../../clips/search/readClipPage';

export type ChipFilter = Omit<ClipFilter, 'query'>;

export function isChipFilterEmpty({ isFavorite, type, tagId }: ChipFilter): boolean {
  return !isFavorite && !type && !tagId;
}

/** The state of the filter chips. A deleted tag stops filtering. */
export function useChipFilter(): [ChipFilter, (filter: ChipFilter) => void] {
  const [filter, setFilter] = useState<ChipFilter>({});
  const { data: tags } = useTags();
  return [{ ...filter, tagId: tags?.find(({ id }) => id === filter.tagId)?.id }, setFilter];
}
