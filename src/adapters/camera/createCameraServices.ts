import type { CameraServices } from '../../recording/CameraServices';
import type { FileStore } from '../../storage/FileStore';

export function createCameraServices(_fileStore: FileStore): CameraServices {
  return {};
}
