import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraFacing = 'back' | 'front';

/** The requested bits per second of camera segments. */
export const VIDEO_BIT_RATE = 8_000_000;

/** Controls the camera behind `CameraPreview`. Any promise can hang, so callers add a timeout. */
export type Camera = {
  /** Must not be called while a segment records. */
  setFacing: (facing: CameraFacing) => void;
  /** Resolves when the preview is mounted and the camera can record. */
  waitUntilReady: () => Promise<void>;
  /**
   * Records muted video until `stopSegment`. Resolves with the URI of a file outside the document
   * directory, or null when the system dropped the file. Only one segment records at a time.
   */
  recordSegment: () => Promise<string | null>;
  stopSegment: () => void;
  /** Reopens the camera after a failure, abandoning any segment in progress. */
  resetCamera: () => void;
};

export type CameraPreviewProps = { style?: StyleProp<ViewStyle> };

export type CameraServices = {
  camera: Camera;
  /** Must stay mounted, once, while the mode is video and the camera permission is granted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
};
