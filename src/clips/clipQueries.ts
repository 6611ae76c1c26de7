import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';

import { useRuntime } from '../RuntimeContext';

import type { ClipCursor, ClipFilter, ClipListItem, ClipPage } from './search/readClipPage';

/** `data` is the clips of all loaded pages. It keeps the previous filter's until the new ones load. */
export function useClipList(filter: ClipFilter) {
  const { clips } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['clipList', filter],
    queryFn: ({ pageParam }) => clips.readClipPage(filter, pageParam),
    initialPageParam: null as ClipCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Each keystroke of a search is a filter of its own.
    gcTime: 0,
    meta: { tables: ['clips', 'tags', 'clip_tags'] },
  });
}

function flattenPages({ pages }: InfiniteData<ClipPage>): ClipListItem[] {
  return pages.flatMap((page) => page.items);
}

export function useClipCount() {
  const { clips } = useRuntime();
  return useQuery({
    queryKey: ['clipCount'],
    queryFn: clips.countClips,
    meta: { tables: ['clips'] },
  });
}

/** `data` is null for a deleted clip, and for a null `clipId`. */
export function useClip(clipId: string | null) {
  const { clips } = useRuntime();
  return useQuery({
    queryKey: ['clip', clipId],
    queryFn: () => (clipId === null ? null : clips.getClip(clipId)),
    meta: { tables: ['clips', 'clip_tags'] },
  });
}

/** Reads the stored peaks. The media file is not decoded. */
export function useClipPeaks(clipId: string) {
  const { clips } = useRuntime();
  return useQuery({
    queryKey: ['clipPeaks', clipId],
    queryFn: () => clips.getPeaks(clipId),
    meta: { tables: ['clip_waveforms'] },
  });
}

export function useTags() {
  const { clips } = useRuntime();
  return useQuery({ queryKey: ['tags'], queryFn: clips.listTags, meta: { tables: ['tags'] } });
}

export function useTagAssignmentCounts(clipIds: readonly string[]) {
  const { clips } = useRuntime();
  return useQuery({
    queryKey: ['tagAssignmentCounts', clipIds],
    queryFn: () => clips.countTagAssignments(clipIds),
    meta: { tables: ['clip_tags'] },
  });
}

export function useMarkers(clipId: string) {
  const { clips } = useRuntime();
  return useQuery({
    queryKey: ['markers', clipId],
    queryFn: () => clips.listMarkers(clipId),
    meta: { tables: ['markers'] },
  });
}

export function useTranscriptSegments(clipId: string) {
  const { clips } = useRuntime();
  return useQuery({
    queryKey: ['transcriptSegments', clipId],
    queryFn: () => clips.listTranscriptSegments(clipId),
    meta: { tables: ['transcript_segments'] },
  });
}

export function useActionItems(clipId: string) {
  const { clips } = useRuntime();
  return useQuery({
    queryKey: ['actionItems', clipId],
    queryFn: () => clips.listActionItems(clipId),
    meta: { tables: ['action_items'] },
  });
}

/** The buffer and the free space change without a transaction: call `refetch` on focus. */
export function useStorageUsage() {
  const { clips } = useRuntime();
  return useQuery({
    queryKey: ['storageUsage'],
    queryFn: clips.readStorageUsage,
    staleTime: 0,
    meta: { tables: ['clips', 'pending_file_deletions'] },
  });
}
