import { PermissionsAndroid, Platform } from 'react-native';

import { createPermissionService } from './createPermissionService';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestRecordingPermissionsAsync: async () => ({ status: 'denied' }),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'granted' }) },
}));
jest.mock('./transcription/speechPermission', () => ({}));

function createServiceOnAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  return createPermissionService();
}

afterEach(() => jest.restoreAllMocks());

test('returns the answer to the microphone prompt', async () => {
  expect(await createPermissionService().requestPermission('microphone')).toBe('denied');
});

test('reads the camera permission', async () => {
  expect(await createPermissionService().getStatus('camera')).toBe('granted');
});

test('needs no notification permission before Android 13', async () => {
  expect(await createServiceOnAndroid(32).getStatus('notifications')).toBe('granted');
});

test('reports notifications as undetermined before the prompt on Android 13', async () => {
  expect(await createServiceOnAndroid(33).getStatus('notifications')).toBe('undetermined');
});

test('keeps reporting a denied notification permission after the prompt', async () => {
  const service = createServiceOnAndroid(33);

  await service.requestPermission('notifications');

  expect(await service.getStatus('notifications')).toBe('denied');
});
