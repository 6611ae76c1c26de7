import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TranscriptSegment } from '../../../clips/Clip';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { formatPosition } from '../../../i18n/formatDuration';
import { COMPACT_TEXT_SCALE, SCREEN_PADDING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useColors';

type Props = {
  segment: TranscriptSegment;
  isCurrent: boolean;
  isDimmed: boolean;
  onPress: (startMs: number) => void;
};

export const SegmentRow = memo(function SegmentRow(props: Props) {
  const { segment, isCurrent, isDimmed, onPress } = props;
  const { t } = useTranslation('transcript');
  const styles = useStyles();
  const time = formatPosition(segment.startMs);
  return (
    <Touchable
      aria-label={t('segmentLabel', { time, text: segment.text })}
      accessibilityHint={t('segmentHint')}
      accessibilityState={{ selected: isCurrent }}
      haptic="selection"
      onPress={() => onPress(segment.startMs)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <AppText
        variant="caption"
        color={isCurrent ? 'tintLabelColor' : 'secondaryLabelColor'}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={styles.time}
      >
        {time}
      </AppText>
      <AppText color={isDimmed ? 'secondaryLabelColor' : 'primaryLabelColor'} style={styles.text}>
        {segment.text}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 10,
  },
  currentRow: { backgroundColor: colors.tintFill },
  time: { minWidth: 28, fontWeight: '500', fontVariant: ['tabular-nums'] },
  text: { flex: 1, lineHeight: 23 },
}));
