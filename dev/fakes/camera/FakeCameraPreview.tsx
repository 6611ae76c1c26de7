import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { CameraPreviewProps } from '../../../src/recording/CameraServices';

/** A lamp in a dim room, out of focus. */
export function FakeCameraPreview({ style }: CameraPreviewProps) {
  const gradientId = useId();
  return (
    <View style={style} testID="camera-preview">
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="70%" cy="35%" r="85%">
            <Stop offset="0" stopColor="#D9A066" />
            <Stop offset="0.5" stopColor="#5B4A5A" />
            <Stop offset="1" stopColor="#1D1F2B" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
