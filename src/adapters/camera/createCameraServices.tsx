import { CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { useStore } from 'zustand';

import {
  VIDEO_BIT_RATE,
  type CameraPreviewProps,
  type CameraServices,
} from '../../recording/CameraServices';

import { CameraController } from './CameraController';

export function createCameraServices(): CameraServices {
  deleteAbandonedRecordings();
  const camera = new CameraController();

  function CameraPreview({ style }: CameraPreviewProps) {
    const { facing, viewKey } = useStore(camera.store);
    return (
      <CameraView
        key={viewKey}
        ref={camera.attachView}
        style={style}
        facing={facing}
        mode="video"
        // The audio of a video clip comes from the microphone's continuous stream.
        mute
        videoQuality="1080p"
        videoBitrate={VIDEO_BIT_RATE}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={camera.handleCameraReady}
      />
    );
  }

  return { camera, CameraPreview };
}

/** expo-camera records into this directory, where a kill leaves the open segment's partial file. */
function deleteAbandonedRecordings(): void {
  const directory = new Directory(Paths.cache, 'Camera');
  if (directory.exists) directory.delete();
}
