import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';

import type { ListEntry } from './createListEntries';

/** The list measures an expanded row a few frames after it renders. */
const LAYOUT_DELAY_MS = 150;

/** Scrolls a row that starts playing clear of the bars that cover the list's last `bottomInset`. */
export function useScrollToPlayer(
  listRef: RefObject<FlashListRef<ListEntry> | null>,
  entries: readonly ListEntry[],
  bottomInset: number,
): void {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const playingClipId = useStore(useRuntime().playback.store, ({ source, status }) =>
    status === 'playing' ? source?.id : undefined,
  );

  const scrollToRow = useEffectEvent((clipId: string) => {
    const list = listRef.current;
    const row = list?.getLayout(entries.findIndex(({ key }) => key === clipId));
    if (!isFocused || !list || !row) return;
    const visibleHeight = list.getWindowSize().height - bottomInset;
    // A row that is taller than the visible area keeps its top in view.
    const offset = row.y + Math.min(row.height - visibleHeight, 0);
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  });

  useEffect(() => {
    if (playingClipId === undefined) return;
    const timeout = setTimeout(() => scrollToRow(playingClipId), LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [playingClipId]);
}
