import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useLayoutSize } from '../../components/useLayoutSize';
import { getBarCount } from '../../components/waveform/createBarPath';
import { MarkerFlags } from '../../components/waveform/MarkerFlags';
import { WaveformBars } from '../../components/waveform/WaveformBars';
import { formatPosition, formatSpokenDuration } from '../../i18n/formatDuration';
import { resamplePeaks } from '../../media/peaks';
import { useOverviewWaveform } from '../../recording/useLiveBuffer';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { CONTENT_COLUMN, SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

import { getOverviewTicks } from './getOverviewTicks';

const TICK_LABEL_WIDTH = 48;

/** The whole buffer, with the range that Save Clip would keep. */
export function BufferOverview({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { peaks, durationMs, markers } = useOverviewWaveform();
  const { selectedClipSec } = useRecorderSession();
  const { width, height, onLayout } = useLayoutSize();

  const hasContent = durationMs > 0;
  const selectedMs = Math.min(selectedClipSec * 1000, durationMs);
  const selectedFraction = hasContent ? selectedMs / durationMs : 0;
  const bars = resamplePeaks(peaks, getBarCount(width));
  const firstSelectedIndex = Math.round(bars.length * (1 - selectedFraction));
  const barProps = { bars, height, maximumBarHeight: height * 0.7 };
  const labelProps = { variant: 'ruler', color: 'secondaryLabelColor' } as const;

  return (
    <View
      accessible
      role="img"
      aria-hidden={!hasContent}
      aria-label={t('overview.label', {
        selected: formatSpokenDuration(selectedMs),
        buffered: formatSpokenDuration(durationMs),
      })}
      style={[styles.overview, isCompact && styles.compactOverview]}
    >
      <View onLayout={onLayout} style={[styles.track, isCompact && styles.compactTrack]}>
        {hasContent && (
          <>
            <View style={[styles.selection, { width: Math.max(width * selectedFraction, 6) }]} />
            <Svg width={width} height={height} style={styles.drawing}>
              <WaveformBars {...barProps} color="unplayedBarColor" endIndex={firstSelectedIndex} />
              <WaveformBars {...barProps} color="tintColor" startIndex={firstSelectedIndex} />
              <MarkerFlags
                positionsX={markers.map(({ offsetMs }) => (offsetMs / durationMs) * width)}
                height={height}
              />
            </Svg>
          </>
        )}
      </View>
      <View style={styles.ruler}>
        <AppText {...labelProps}>{hasContent && `−${formatPosition(durationMs)}`}</AppText>
        {getOverviewTicks(durationMs, width).map(({ ageMs, x }) => (
          <AppText
            key={ageMs}
            {...labelProps}
            isCentered
            style={[styles.tickLabel, { left: x - TICK_LABEL_WIDTH / 2 }]}
          >
            {`−${formatPosition(ageMs)}`}
          </AppText>
        ))}
        <AppText {...labelProps}>{t('overview.now')}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overview: { ...CONTENT_COLUMN, padding: SCREEN_PADDING, paddingBottom: 6, gap: 6 },
  compactOverview: { paddingTop: 8, paddingBottom: 2, gap: 2 },
  track: {
    height: 40,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.timelineSurface,
  },
  compactTrack: { height: 28 },
  drawing: { position: 'absolute' },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colors.tintColor,
    backgroundColor: colors.tintFill,
  },
  ruler: { flexDirection: 'row', justifyContent: 'space-between' },
  tickLabel: { position: 'absolute', width: TICK_LABEL_WIDTH },
}));
