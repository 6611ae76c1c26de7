import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { PlaybackSource } from '../../playback/PlaybackState';
import { useRuntime } from '../../RuntimeContext';
import { PALETTES } from '../../theme/colors';
import { Icon } from '../Icon';
import { ICONS, type IconSymbol } from '../icons';
import { Touchable } from '../Touchable';

const FULL_SCREEN_ICON: IconSymbol = {
  ios: 'arrow.up.left.and.arrow.down.right',
  android: 'fullscreen',
};

type Props = {
  source: PlaybackSource;
  thumbnailPath?: string | null;
  /** Must give the frame a size. */
  style?: StyleProp<ViewStyle>;
};

/** Shows the thumbnail until `source` is loaded, and then its picture. */
export function VideoFrame({ source, thumbnailPath, style }: Props) {
  const { t } = useTranslation('clipDetail');
  const { playback, services } = useRuntime();
  // An Android player draws into one view only, and a covered route can show the same source.
  const isFocused = useIsFocused();
  const player = useStore(playback.store, (state) =>
    isFocused && state.source?.id === source.id ? state.player : null,
  );
  const [isFullScreen, setIsFullScreen] = useState(false);
  const exitFullScreen = useCallback(() => setIsFullScreen(false), []);

  function enterFullScreen(): void {
    playback.playSource(source);
    setIsFullScreen(true);
  }

  return (
    <View style={[styles.frame, style]}>
      {thumbnailPath ? (
        <Image
          aria-hidden
          source={{ uri: services.fileStore.getUri(thumbnailPath) }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon symbol={ICONS.video} size={36} color="unplayedBarColor" />
      )}
      {player && (
        <services.VideoView
          player={player}
          isFullScreen={isFullScreen}
          onFullScreenExit={exitFullScreen}
        />
      )}
      {/* Screen readers use the transport's Play button. */}
      <Pressable
        aria-hidden
        accessible={false}
        testID="video-picture"
        onPress={() => playback.togglePlayback(source)}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        haptic="light"
        aria-label={t('player.enterFullScreen')}
        onPress={enterFullScreen}
        style={styles.fullScreenButton}
      >
        <View style={styles.fullScreenBadge}>
          <Icon symbol={FULL_SCREEN_ICON} size={18} color="inverseLabelColor" />
        </View>
      </Touchable>
    </View>
  );
}

// Video has a dark surround in both color schemes.
const { screenSurface, scrimFill } = PALETTES.dark.screen;

const styles = StyleSheet.create({
  frame: {
    borderRadius: 14,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: screenSurface,
  },
  fullScreenButton: { position: 'absolute', right: 0, bottom: 0, padding: 8 },
  fullScreenBadge: { padding: 7, borderRadius: 16, backgroundColor: scrimFill },
});
