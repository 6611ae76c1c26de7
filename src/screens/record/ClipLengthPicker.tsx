import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Pill } from '../../components/Pill';
import { useClipLengthChoice } from '../../components/useClipLengthChoice';
import { formatShortClipLength, formatSpokenDuration } from '../../i18n/formatDuration';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';
import { CLIP_LENGTH_PRESETS_SEC } from '../../settings/clipLength';
import { SCREEN_PADDING } from '../../theme/tokens';

export function ClipLengthPicker({ isSingleRow }: { isSingleRow: boolean }) {
  const { t } = useTranslation('record');
  const { selectClipLength } = useRuntime().commands;
  const { selectedClipSec } = useRecorderSession();
  const { maximumClipSec, chooseLength, chooseCustomLength } =
    useClipLengthChoice(selectClipLength);
  const isCustom = !CLIP_LENGTH_PRESETS_SEC.includes(selectedClipSec);
  const pillStyle = isSingleRow ? styles.rowPill : styles.gridPill;
  const spokenLength = formatSpokenDuration(selectedClipSec * 1000);

  const rowRef = useRef<ScrollView>(null);

  /** The single row opens at the selected length, with its two predecessors in view. */
  function scrollToPill({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({ x: Math.max(0, layout.x - 2.5 * layout.width), animated: false });
  }

  const pills = (
    <View
      role="radiogroup"
      aria-label={t('lengths.label')}
      style={[styles.pills, !isSingleRow && styles.grid]}
    >
      {CLIP_LENGTH_PRESETS_SEC.map((lengthSec) => (
        <Pill
          key={lengthSec}
          label={formatShortClipLength(lengthSec)}
          aria-label={formatSpokenDuration(lengthSec * 1000)}
          isSelected={lengthSec === selectedClipSec}
          isLocked={lengthSec > maximumClipSec}
          onPress={() => chooseLength(lengthSec)}
          onLayout={lengthSec === selectedClipSec ? scrollToPill : undefined}
          style={pillStyle}
        />
      ))}
      <Pill
        label={isCustom ? formatShortClipLength(selectedClipSec) : t('lengths.custom')}
        aria-label={isCustom ? t('lengths.customLabel', { length: spokenLength }) : undefined}
        isSelected={isCustom}
        onPress={chooseCustomLength}
        onLayout={isCustom ? scrollToPill : undefined}
        style={pillStyle}
      />
    </View>
  );

  if (!isSingleRow) return pills;
  return (
    <ScrollView
      ref={rowRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pills: { flexGrow: 1, flexDirection: 'row', gap: 8 },
  grid: { flexWrap: 'wrap' },
  gridPill: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 2 },
  row: { marginHorizontal: -SCREEN_PADDING },
  rowContent: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
  rowPill: { flexGrow: 1, minWidth: 56 },
});
