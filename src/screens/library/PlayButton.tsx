import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Clip } from '../../clips/Clip';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import { getClipSource } from '../../playback/PlaybackState';
import { usePlaybackStatus } from '../../playback/usePlayback';
import { useRuntime } from '../../RuntimeContext';
import { createStylesHook } from '../../theme/useColors';

type Props = {
  clip: Clip;
  /** Playback resumes when this is undefined. */
  startMs: number | undefined;
  style: StyleProp<ViewStyle>;
};

export function PlayButton({ clip, startMs, style }: Props) {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const { playback } = useRuntime();
  const isPlaying = usePlaybackStatus(clip.id) === 'playing';

  function togglePlayback(): void {
    if (isPlaying) playback.pausePlayback();
    else playback.playSource(getClipSource(clip), startMs);
  }

  return (
    <Touchable
      haptic="light"
      aria-label={t(isPlaying ? 'row.pause' : 'row.play', { title: clip.title })}
      onPress={togglePlayback}
      style={[styles.button, style]}
      pressedStyle={styles.pressed}
    >
      <View style={[styles.circle, isPlaying && styles.playingCircle]}>
        <Icon
          symbol={isPlaying ? ICONS.pause : ICONS.play}
          size={13}
          color={isPlaying ? 'inverseLabelColor' : 'tintColor'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  circle: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.tintColor,
    alignItems: 'center',
    justifyContent: 'center',
  },
  playingCircle: { backgroundColor: colors.tintColor },
}));
