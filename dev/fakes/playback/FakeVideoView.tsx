import { useId } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { VideoViewProps } from '../../../src/playback/PlaybackServices';

export function FakeVideoView({ isFullScreen, onFullScreenExit }: VideoViewProps) {
  return (
    <>
      <FakePicture />
      <Modal visible={isFullScreen} onRequestClose={onFullScreenExit}>
        <Pressable
          role="button"
          aria-label="Exit full screen"
          onPress={onFullScreenExit}
          style={styles.fullScreen}
        >
          <FakePicture />
        </Pressable>
      </Modal>
    </>
  );
}

function FakePicture() {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 90" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
          <Stop offset="0" stopColor="#2B2D5C" />
          <Stop offset="0.6" stopColor="#B5527A" />
          <Stop offset="1" stopColor="#F5A55F" />
        </LinearGradient>
      </Defs>
      <Rect width="160" height="90" fill={`url(#${gradientId})`} />
      <Circle cx="108" cy="58" r="13" fill="#FFE3B0" opacity={0.85} />
      <Path d="M0 66Q35 48 75 66T160 62V90H0Z" fill="#3A2450" opacity={0.75} />
      <Path d="M0 78Q50 66 95 77T160 75V90H0Z" fill="#1D1533" />
    </Svg>
  );
}

const styles = StyleSheet.create({ fullScreen: { flex: 1, backgroundColor: '#000000' } });
