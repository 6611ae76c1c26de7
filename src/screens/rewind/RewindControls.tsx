import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { IconSymbol } from '../../components/icons';
import { Pill } from '../../components/Pill';
import type { RangeEdge } from '../../components/timeline/HandlePair';
import { PreviewNotice } from '../../components/timeline/PreviewNotice';
import { PreviewTransport } from '../../components/timeline/PreviewTransport';
import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import { COMPACT_TEXT_SCALE, SCREEN_PADDING } from '../../theme/tokens';

import { findNextMarkerMs, findPreviousMarkerMs } from './selectionRules';

type Props = {
  preview: PreviewPlayer;
  markersMs: readonly number[];
  formatTime: (timeMs: number) => string;
  onSetEdge: (edge: RangeEdge, timeMs: number) => void;
};

const PREVIOUS_ICON: IconSymbol = { ios: 'backward.end', android: 'skip_previous' };
const NEXT_ICON: IconSymbol = { ios: 'forward.end', android: 'skip_next' };

/** Playback, jumps between markers, and setting an edge of the selection at the playhead. */
export function RewindControls({ preview, markersMs, formatTime, onSetEdge }: Props) {
  const { t } = useTranslation('rewind');
  const positionMs = useStore(preview.store, (state) => state.positionMs);

  function renderMarkerButton(label: string, icon: IconSymbol, markerMs: number | undefined) {
    if (markersMs.length === 0) return null;
    return (
      <IconButton
        label={label}
        icon={icon}
        size={26}
        color="markerColor"
        disabled={markerMs === undefined}
        onPress={() => preview.seekPreview(markerMs ?? positionMs)}
      />
    );
  }

  return (
    <View style={styles.controls}>
      <View style={styles.edgeRow}>
        <Pill label={t('startHere')} onPress={() => onSetEdge('startMs', positionMs)} />
        <AppText
          variant="pill"
          color="tintLabelColor"
          isCentered
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={styles.time}
        >
          {formatTime(positionMs)}
        </AppText>
        <Pill label={t('endHere')} onPress={() => onSetEdge('endMs', positionMs)} />
      </View>
      <PreviewNotice preview={preview} />
      <View style={styles.transportRow}>
        {renderMarkerButton(
          t('previousMarker'),
          PREVIOUS_ICON,
          findPreviousMarkerMs(markersMs, positionMs),
        )}
        <PreviewTransport preview={preview} />
        {renderMarkerButton(t('nextMarker'), NEXT_ICON, findNextMarkerMs(markersMs, positionMs))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: 6 },
  edgeRow: { paddingHorizontal: SCREEN_PADDING, flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
  transportRow: { flexDirection: 'row', justifyContent: 'center', gap: 14 },
});
