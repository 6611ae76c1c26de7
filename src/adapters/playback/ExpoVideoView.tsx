import { VideoView } from 'expo-video';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from '../../playback/PlaybackServices';

import type { ExpoVideoPlayer } from './createExpoVideoPlayer';

export function ExpoVideoView({ player, isFullScreen, onFullScreenExit }: VideoViewProps) {
  const viewRef = useRef<VideoView>(null);
  // A call from the commit that creates the view can precede its native mount, and would reject.
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    if (isFullScreen && hasLayout) viewRef.current?.enterFullscreen().catch(onFullScreenExit);
  }, [isFullScreen, hasLayout, onFullScreenExit]);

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
      onLayout={() => setHasLayout(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
