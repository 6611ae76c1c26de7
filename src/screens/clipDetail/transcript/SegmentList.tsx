import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Clip, TranscriptSegment } from '../../../clips/Clip';
import { getClipSource } from '../../../playback/PlaybackState';
import { useSourceState } from '../../../playback/usePlayback';
import { useRuntime } from '../../../RuntimeContext';
import { findSegmentIndex } from '../../../transcription/findSegmentIndex';

import { SegmentRow } from './SegmentRow';
import { TranscriptToolbar } from './TranscriptToolbar';

/** A player can land a frame before the time that it was asked to seek to. */
const SEEK_TOLERANCE_MS = 100;
/** Keeps the previous segment in view above the current one. */
const CURRENT_ROW_VIEW_POSITION = 0.35;
/** Opening the tab and scrubbing jump instead, so that the rows between are never rendered. */
const MAXIMUM_ANIMATED_ROW_COUNT = 5;

type Props = { clip: Clip; segments: TranscriptSegment[] };

export function SegmentList({ clip, segments }: Props) {
  const { playback } = useRuntime();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null);
  const followedIndexRef = useRef<number | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const currentIndex = useSourceState(clip.id, ({ positionMs }) =>
    findSegmentIndex(segments, positionMs + SEEK_TOLERANCE_MS),
  );

  useEffect(() => {
    if (!isLoaded || !isFollowing) return;
    const index = Math.max(currentIndex, 0);
    const distance = Math.abs(index - (followedIndexRef.current ?? Infinity));
    followedIndexRef.current = index;
    void listRef.current?.scrollToIndex({
      index,
      viewPosition: CURRENT_ROW_VIEW_POSITION,
      animated: !isMotionReduced && distance <= MAXIMUM_ANIMATED_ROW_COUNT,
    });
  }, [currentIndex, isFollowing, isLoaded, isMotionReduced]);

  const playFrom = useCallback(
    (startMs: number) => {
      playback.playSource(getClipSource(clip), startMs);
      setIsFollowing(true);
    },
    [clip, playback],
  );

  return (
    <>
      <TranscriptToolbar
        clip={clip}
        segments={segments}
        onFollowPlayback={isFollowing ? undefined : () => setIsFollowing(true)}
      />
      <FlashList
        ref={listRef}
        testID="transcript-segments"
        data={segments}
        keyExtractor={(segment) => segment.id}
        renderItem={({ item, index }) => (
          <SegmentRow
            segment={item}
            isCurrent={index === currentIndex}
            isDimmed={currentIndex >= 0 && index !== currentIndex}
            onPress={playFrom}
          />
        )}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 12 } });
