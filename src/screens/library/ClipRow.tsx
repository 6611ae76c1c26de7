import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Tag } from '../../clips/Clip';
import type { ClipListItem } from '../../clips/search/readClipPage';
import { AppText } from '../../components/AppText';
import { Checkmark } from '../../components/Checkmark';
import { playHaptic } from '../../components/playHaptic';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../RuntimeContext';
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

import { ClipSummary } from './ClipSummary';
import { ClipThumbnail, THUMBNAIL_SIZE } from './ClipThumbnail';
import { describeClipItem } from './describeClipItem';
import { HighlightedSpans } from './HighlightedSpans';
import { InlinePlayer } from './InlinePlayer';
import { PlayButton } from './PlayButton';
import { SwipeToDelete } from './SwipeToDelete';
import { useClipDeletion } from './useClipDeletion';

const ROW_GAP = 12;

type Props = {
  item: ClipListItem;
  allTags: readonly Tag[] | undefined;
  /** Undefined outside Select mode. */
  isSelected: boolean | undefined;
  onToggleSelected: (clipId: string) => void;
};

export const ClipRow = memo(function ClipRow({
  item,
  allTags = [],
  isSelected,
  onToggleSelected,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clips, playback } = useRuntime();
  const deleteIfConfirmed = useClipDeletion();
  const { clip, spokenMatch } = item;
  // A video stays expanded at its end, since it can be in full screen.
  const isExpanded = useStore(
    playback.store,
    ({ source, status }) => source?.id === clip.id && (status !== 'ended' || clip.type === 'video'),
  );
  const description = describeClipItem(item, allTags, clips.isFileMissing(clip));
  const { excerpt, isFileMissing } = description;
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [clip.id]);
  const isSelecting = isSelected !== undefined;

  function openClip(): void {
    // The row moves with the pointer, so the end of a swipe can also count as a press.
    if (isSwiping) return;
    Keyboard.dismiss();
    const matchParams = spokenMatch && { startMs: spokenMatch.startMs, tab: 'transcript' };
    router.navigate({ pathname: '/clip/[id]', params: { id: clip.id, ...matchParams } });
  }

  function toggleSelected(): void {
    // The search field's keyboard would cover the selection's actions.
    Keyboard.dismiss();
    playHaptic('selection');
    onToggleSelected(clip.id);
  }

  return (
    <View>
      <SwipeToDelete
        itemId={clip.id}
        isEnabled={!isSelecting}
        onSwipingChange={setIsSwiping}
        onDelete={() => deleteIfConfirmed([clip])}
      >
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          aria-label={description.accessibleLabel}
          accessibilityActions={[{ name: 'delete', label: t('delete') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') void deleteIfConfirmed([clip]);
          }}
          onPress={isSelecting ? toggleSelected : openClip}
          onLongPress={toggleSelected}
          style={styles.row}
          pressedStyle={styles.pressedRow}
        >
          <View style={styles.mainLine}>
            <ClipThumbnail item={item} isFileMissing={isFileMissing} />
            <ClipSummary description={description} isFavorite={clip.favorite} />
            <View style={styles.accessory}>{isSelecting && <Checkmark state={isSelected} />}</View>
          </View>
          {excerpt && (
            <View style={styles.excerpt}>
              <AppText variant="secondary" color="tintLabelColor">
                {excerpt.caption}
              </AppText>
              <AppText
                variant="secondary"
                color="secondaryLabelColor"
                numberOfLines={2}
                style={styles.excerptText}
              >
                <HighlightedSpans {...excerpt.text} />
              </AppText>
            </View>
          )}
        </Touchable>
        {!isSelecting && !isFileMissing && (
          <PlayButton
            clip={clip}
            startMs={isExpanded ? undefined : spokenMatch?.startMs}
            style={styles.playButton}
          />
        )}
      </SwipeToDelete>
      {isExpanded && !isSelecting && !isFileMissing && <InlinePlayer clip={clip} />}
      <View style={styles.divider} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 11,
    gap: 6,
    backgroundColor: colors.screenSurface,
  },
  pressedRow: { backgroundColor: colors.controlFill },
  mainLine: { flexDirection: 'row', gap: ROW_GAP },
  accessory: { width: 28, height: THUMBNAIL_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A sibling of the row, laid over `accessory`: screen readers cannot reach a nested button.
  playButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE + SCREEN_PADDING,
    height: THUMBNAIL_SIZE + 22,
  },
  excerpt: { marginLeft: THUMBNAIL_SIZE + ROW_GAP, flexDirection: 'row', gap: 8 },
  excerptText: { flex: 1 },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SCREEN_PADDING,
    backgroundColor: colors.dividerColor,
  },
}));
