import { VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ExpoVideoPlayer } from './createExpoVideoPlayer';
import type { VideoViewProps } from '../../playback/PlaybackServices';

export function ExpoVideoView({ player, isFullScreen, onFullScreenExit }: VideoViewProps) {
  const viewRef = useRef<VideoView>(null);

  useEffect(() => {
    if (isFullScreen) viewRef.current?.enterFullscreen().catch(onFullScreenExit);
  }, [isFullScreen, onFullScreenExit]);

  return (
    <VideoView
      ref={viewRef}
      player={(player as ExpoVideoPlayer).nativePlayer}
      nativeControls={isFullScreen}
      contentFit="contain"
      // An Android SurfaceView does not follow the sheet's animation or rounded corners.
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      onFullscreenExit={onFullScreenExit}
      style={StyleSheet.absoluteFill}
    />
  );
}
