import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDuration, formatPosition } from '../../i18n/formatDuration';
import type { PlaybackSource } from '../../playback/PlaybackState';
import { useSourceState } from '../../playback/usePlayback';
import { COMPACT_TEXT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';

type Props = { source: PlaybackSource };

/** Elapsed and remaining time. Screen readers get both from the waveform. */
export function PlaybackTimeLabels({ source }: Props) {
  const { t } = useTranslation('clipDetail');
  const durationMs = Math.round(source.durationMs / 1000) * 1000;
  // At the end, the elapsed time must equal the rounded duration that is shown elsewhere.
  const elapsedMs = useSourceState(source.id, ({ positionMs }) =>
    positionMs >= source.durationMs ? durationMs : Math.floor(positionMs / 1000) * 1000,
  );
  const labels = [
    formatPosition(elapsedMs),
    t('player.remaining', { time: formatDuration(durationMs - elapsedMs) }),
  ];
  return (
    <View aria-hidden style={styles.row}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="caption"
          color="secondaryLabelColor"
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 7, flexDirection: 'row', justifyContent: 'space-between' },
  label: { fontVariant: ['tabular-nums'] },
});
