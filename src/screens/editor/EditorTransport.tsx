import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { PreviewNotice } from '../../components/timeline/PreviewNotice';
import { PreviewTransport } from '../../components/timeline/PreviewTransport';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import { formatTimer } from '../../i18n/formatDuration';
import { SCREEN_PADDING } from '../../theme/tokens';

type Props = { preview: PreviewPlayer; hasVideo: boolean; disabled: boolean };

/** The time and the playback buttons. They share a row when the height is needed above. */
export function EditorTransport({ preview, hasVideo, disabled }: Props) {
  const isCompact = useIsShortWindow() || hasVideo;
  const positionMs = useStore(preview.store, (state) => state.positionMs);
  return (
    <View style={!isCompact && styles.stackedTransport}>
      <PreviewNotice preview={preview} />
      <View style={isCompact ? styles.row : styles.column}>
        <AppText variant="timer" numberOfLines={1} style={isCompact && styles.compactTime}>
          {formatTimer(positionMs, 2)}
        </AppText>
        <PreviewTransport preview={preview} disabled={disabled} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stackedTransport: { paddingTop: 2, paddingBottom: 8 },
  column: { alignItems: 'center' },
  row: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  compactTime: { flexShrink: 1, fontSize: 22 },
});
