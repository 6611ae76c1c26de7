import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { getRangeLengthMs } from '../../editing/timeRanges';
import { formatClipLength, formatSpokenDuration, formatTimer } from '../../i18n/formatDuration';
import type { TimeRange } from '../../media/RenderPlan';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { COMPACT_TEXT_SCALE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

type Props = {
  range: TimeRange;
  /** The tier's maximum length, when `range` is longer. */
  exceededLimitSec: number | null;
  hasVideo: boolean;
  formatTime: (timeMs: number) => string;
};

/** The recorder's state, the selection's length and its wall-clock times. */
export function SelectionSummary({ range, exceededLimitSec, hasVideo, formatTime }: Props) {
  const { t } = useTranslation('rewind');
  const styles = useStyles();
  const { state } = useRecorderSession();
  const isCompact = useIsShortWindow() || hasVideo;
  const isRecording = state === 'recording' || state === 'saving';
  const lengthMs = getRangeLengthMs(range);
  return (
    <View style={styles.summary}>
      <View style={styles.state}>
        {isRecording && <View style={styles.recordingDot} />}
        <AppText
          variant="sectionTitle"
          color={isRecording ? 'destructiveLabelColor' : 'secondaryLabelColor'}
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        >
          {t(`states.${state}`)}
        </AppText>
      </View>
      <AppText
        role="timer"
        aria-label={t('selectionLength', { length: formatSpokenDuration(lengthMs) })}
        variant={isCompact ? 'timer' : 'largeTimer'}
        style={!isCompact && styles.length}
      >
        {formatTimer(Math.round(lengthMs / 1000) * 1000)}
      </AppText>
      {/* The warning replaces the times, so that the timeline keeps its size during a drag. */}
      <AppText
        variant="secondary"
        color={exceededLimitSec ? 'warningLabelColor' : 'secondaryLabelColor'}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={styles.times}
      >
        {exceededLimitSec
          ? t('overLimit', { length: formatClipLength(exceededLimitSec) })
          : t('timeRange', { start: formatTime(range.startMs), end: formatTime(range.endMs) })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { paddingBottom: 12, alignItems: 'center' },
  state: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  recordingDot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.recordingColor },
  length: { fontSize: 56 },
  times: { fontVariant: ['tabular-nums'] },
}));
