import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Clip, Marker } from '../../../clips/Clip';
import { useMarkers } from '../../../clips/clipQueries';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ICONS } from '../../../components/icons';
import { reportWriteFailure } from '../../../components/toast/showToast';
import { Touchable } from '../../../components/Touchable';
import { useDoubleTapGuard } from '../../../components/useDoubleTapGuard';
import { formatPosition, formatSpokenDuration } from '../../../i18n/formatDuration';
import { getClipSource, selectSourceState } from '../../../playback/PlaybackState';
import { usePlaybackPositionMs } from '../../../playback/usePlayback';
import { useRuntime } from '../../../RuntimeContext';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { createStylesHook } from '../../../theme/useColors';

import { useMarkerMenu } from './useMarkerMenu';

type Props = { clip: Clip; isFileMissing: boolean };

export function MarkerList({ clip, isFileMissing }: Props) {
  const { t } = useTranslation('clipDetail');
  const { playback } = useRuntime();
  const styles = useStyles();
  const { data: markers = [] } = useMarkers(clip.id);
  const openMarkerMenu = useMarkerMenu();
  if (isFileMissing && markers.length === 0) return null;

  function renderMarker(marker: Marker) {
    const label = marker.label || t('markers.defaultLabel');
    return (
      <View key={marker.id} style={styles.row}>
        <Touchable
          haptic="selection"
          aria-label={t('markers.seek', { label, time: formatSpokenDuration(marker.offsetMs) })}
          disabled={isFileMissing}
          onPress={() => playback.seekSource(getClipSource(clip), marker.offsetMs)}
          style={styles.rowButton}
        >
          <Icon symbol={ICONS.markerSolid} size={18} color="markerColor" />
          <AppText variant="callout" numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="callout" color="secondaryLabelColor" style={styles.time}>
            {formatPosition(marker.offsetMs)}
          </AppText>
        </Touchable>
        <IconButton
          label={t('markers.options', { label })}
          icon={ICONS.more}
          size={18}
          color="secondaryLabelColor"
          onPress={() => void openMarkerMenu(marker, label)}
        />
      </View>
    );
  }

  return (
    <View style={styles.card}>
      {markers.map(renderMarker)}
      {!isFileMissing && <AddMarkerButton clipId={clip.id} />}
    </View>
  );
}

function AddMarkerButton({ clipId }: { clipId: string }) {
  const { t } = useTranslation('clipDetail');
  const { clips, playback } = useRuntime();
  const styles = useStyles();
  const time = formatPosition(usePlaybackPositionMs(clipId, 1000));

  const addMarker = useDoubleTapGuard(() => {
    const { positionMs } = selectSourceState(playback.store.getState(), clipId);
    const marker = { offsetMs: positionMs, label: t('markers.defaultLabel') };
    void reportWriteFailure(clips.addMarker(clipId, marker));
  });

  return (
    <View style={styles.row}>
      <Touchable haptic="medium" onPress={addMarker} style={styles.rowButton}>
        <Icon symbol={ICONS.add} size={18} />
        <AppText variant="callout" color="tintLabelColor" style={[styles.label, styles.time]}>
          {t('markers.add', { time })}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: 2, borderRadius: 14, backgroundColor: colors.timelineSurface },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowButton: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 16,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    // A marker stays readable when it cannot be played.
    opacity: 1,
  },
  label: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
