import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { formatSpokenDuration, formatTimer } from '../../i18n/formatDuration';
import { useBufferedSec } from '../../recording/useLiveBuffer';
import type { TextVariant } from '../../theme/tokens';

export function BufferTimer({ variant }: { variant: TextVariant }) {
  const { t } = useTranslation('record');
  const bufferedMs = useBufferedSec() * 1000;
  return (
    <AppText
      role="timer"
      aria-label={t('timerLabel', { length: formatSpokenDuration(bufferedMs) })}
      variant={variant}
      color={bufferedMs > 0 ? 'primaryLabelColor' : 'secondaryLabelColor'}
      maxFontSizeMultiplier={variant === 'largeTimer' ? 1 : 1.3}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatTimer(bufferedMs)}
    </AppText>
  );
}
