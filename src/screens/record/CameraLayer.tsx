import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePermissionStatus } from '../../permissions/usePermissionStatus';
import { getDisplayState, isCaptureActive } from '../../recording/getDisplayState';
import { useRecorderSession } from '../../recording/useRecorderSession';
import { useRuntime } from '../../RuntimeContext';

import { useIsCameraNeeded } from './useIsCameraNeeded';

/** Offset and opacity of the shade that keeps the controls readable over any picture. */
const SHADE_STOPS = [
  [0, 0.45],
  [0.16, 0],
  [0.42, 0],
  [0.6, 0.68],
  [1, 0.85],
];

/**
 * The full-screen preview. It lies behind the tab navigator, not inside the Record tab: the
 * navigator detaches hidden tabs, and a detached camera view stops recording.
 */
export function CameraLayer() {
  const { CameraPreview } = useRuntime().services;
  const session = useRecorderSession();
  const isCameraGranted = usePermissionStatus('camera') === 'granted';
  const isCapturing = isCaptureActive(getDisplayState(session));
  const isCameraNeeded = useIsCameraNeeded(isCapturing);

  return (
    <View aria-hidden style={styles.layer}>
      {isCameraGranted && isCameraNeeded && <CameraPreview style={StyleSheet.absoluteFill} />}
      {isCapturing && <KeepAwake />}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="cameraShade" x1="0" y1="0" x2="0" y2="1">
            {SHADE_STOPS.map(([offset, opacity]) => (
              <Stop key={offset} offset={offset} stopColor="black" stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#cameraShade)" />
      </Svg>
    </View>
  );
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, backgroundColor: 'black' },
});
