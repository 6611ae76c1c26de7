import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { ClipListItem } from '../../clips/search/readClipPage';
import { Icon } from '../../components/Icon';
import { ICONS, type IconSymbol } from '../../components/icons';
import { BAR_PITCH } from '../../components/waveform/createBarPath';
import { WaveformBars } from '../../components/waveform/WaveformBars';
import { useRuntime } from '../../RuntimeContext';
import { createStylesHook } from '../../theme/useColors';

export const THUMBNAIL_SIZE = 52;
const VIDEO_ICON: IconSymbol = {
  ios: 'video.fill',
  solidPath: 'M4 7.5h10v9H4zM16.5 11.5l4-3v7l-4-3z',
};

type Props = { item: ClipListItem; isFileMissing: boolean };

export function ClipThumbnail({ item: { clip, overviewPeaks }, isFileMissing }: Props) {
  const styles = useStyles();
  const { fileStore } = useRuntime().services;

  if (isFileMissing) {
    return (
      <View style={[styles.tile, styles.missingTile]}>
        <Icon symbol={ICONS.warning} color="warningColor" />
      </View>
    );
  }
  if (clip.type === 'video') {
    return (
      <View style={[styles.tile, styles.videoTile]}>
        {clip.thumbnailPath && (
          <Image
            aria-hidden
            source={{ uri: fileStore.getUri(clip.thumbnailPath) }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.videoBadge}>
          <Icon symbol={VIDEO_ICON} size={14} color="inverseLabelColor" />
        </View>
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={overviewPeaks.length * BAR_PITCH - 1} height={THUMBNAIL_SIZE}>
        <WaveformBars
          bars={overviewPeaks}
          color="tintColor"
          height={THUMBNAIL_SIZE}
          maximumBarHeight={30}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 12,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tintFill,
  },
  missingTile: { backgroundColor: colors.warningFill },
  videoTile: { backgroundColor: colors.videoColor },
  videoBadge: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    paddingHorizontal: 3,
    borderRadius: 6,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
}));
