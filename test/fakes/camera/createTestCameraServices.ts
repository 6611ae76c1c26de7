export { createDevCameraServices as createTestCameraServices } from '../../../dev/fakes/camera/createDevCameraServices';
