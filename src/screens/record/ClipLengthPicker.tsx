import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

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
          style={pillStyle}
        />
      ))}
      <Pill
        label={isCustom ? formatShortClipLength(selectedClipSec) : t('lengths.custom')}
        aria-label={isCustom ? t('lengths.customLabel', { length: spokenLength }) : undefined}
        isSelected={isCustom}
        onPress={chooseCustomLength}
        style={pillStyle}
      />
    </View>
  );

  if (!isSingleRow) return pills;
  return (
    <ScrollView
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
