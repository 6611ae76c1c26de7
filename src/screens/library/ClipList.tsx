import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { use, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useTags } from '../../clips/clipQueries';
import type { ClipFilter, ClipListItem } from '../../clips/search/readClipPage';
import { AppText } from '../../components/AppText';
import { TabBarInsetContext } from '../../components/TabBarInsetContext';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';
import { SCREEN_PADDING } from '../../theme/tokens';

import { ClipRow } from './ClipRow';
import { createListEntries, type ListEntry } from './createListEntries';
import { SELECTION_BAR_HEIGHT } from './SelectionBar';
import type { ClipSelection } from './useClipSelection';
import { useScrollToPlayer } from './useScrollToPlayer';
import { useToday } from './useToday';

type Props = {
  items: readonly ClipListItem[];
  filter: ClipFilter;
  selection: ClipSelection;
  hasMoreItems: boolean;
  onEndReached: () => void;
};

export function ClipList({ items, filter, selection, hasMoreItems, onEndReached }: Props) {
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const { data: tags } = useTags();
  const today = useToday();
  const entries = useMemo(
    () => createListEntries(items, hasMoreItems, today),
    [items, hasMoreItems, today],
  );
  const barsHeight = use(TabBarInsetContext) + (selection.isActive ? SELECTION_BAR_HEIGHT : 0);
  const paddingBottom = Math.max(barsHeight, useKeyboardHeight()) + 8;

  useScrollToTop(listRef);
  useScrollToPlayer(listRef, entries, paddingBottom);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.query, filter.isFavorite, filter.type, filter.tagId]);

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (entry.kind === 'header') {
      return (
        <AppText
          role="heading"
          aria-level={2}
          variant="sectionTitle"
          color="secondaryLabelColor"
          style={styles.header}
        >
          {entry.title}
        </AppText>
      );
    }
    return (
      <ClipRow
        item={entry.item}
        allTags={tags}
        isSelected={selection.isActive ? selection.clips.includes(entry.item.clip) : undefined}
        onToggleSelected={selection.toggleClip}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      // A new clip must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={hasMoreItems ? onEndReached : undefined}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SCREEN_PADDING, paddingTop: 12 } });
