import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import type { VideoSpan } from '../../editing/preview/synchronizeVideo';
import { usePreviewVideo } from '../../editing/preview/usePreviewVideo';
import { useRuntime } from '../../RuntimeContext';
import { PALETTES } from '../../theme/colors';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { ICONS } from '../icons';

type Props = { preview: PreviewPlayer; spans: readonly VideoSpan[]; speed?: number };

/** The picture at the playhead. It shares the free height with the timeline. */
export function PreviewVideo({ preview, spans, speed = 1 }: Props) {
  const { t } = useTranslation('editor');
  const { VideoView } = useRuntime().services;
  const player = usePreviewVideo(preview, spans, speed);
  return (
    <View
      accessible
      role="img"
      aria-label={t(player ? 'timeline.picture' : 'timeline.noPicture')}
      style={styles.frame}
    >
      {player ? (
        <VideoView player={player} isFullScreen={false} onFullScreenExit={ignoreEvent} />
      ) : (
        <Icon symbol={ICONS.waveform} size={36} color="inverseLabelColor" />
      )}
    </View>
  );
}

function ignoreEvent(): void {}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 3,
    minHeight: 72,
    marginHorizontal: SCREEN_PADDING,
    marginBottom: 4,
    borderRadius: 14,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PALETTES.dark.screen.screenSurface,
  },
});
