import type { MemoryFileStore } from '../MemoryFileStore';

import { createFakeCamera } from './FakeCamera';
import { FakeCameraPreview } from './FakeCameraPreview';

export function createDevCameraServices(fileStore: MemoryFileStore) {
  return { camera: createFakeCamera(fileStore), CameraPreview: FakeCameraPreview };
}
