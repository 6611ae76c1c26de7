import { PermissionsAndroid, Platform } from 'react-native';

import { createPermissionService } from './createPermissionService';

const mockMicrophoneResponse = { status: 'denied', canAskAgain: false };

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => mockMicrophoneResponse,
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

test('reports a denial as undetermined while the system would prompt again', async () => {
  jest.replaceProperty(mockMicrophoneResponse, 'canAskAgain', true);

  expect(await createPermissionService().getStatus('microphone')).toBe('undetermined');
});

test('reports a denial when the system no longer prompts', async () => {
  expect(await createPermissionService().getStatus('microphone')).toBe('denied');
});

test('keeps reporting a denied microphone permission after the prompt', async () => {
  jest.replaceProperty(mockMicrophoneResponse, 'canAskAgain', true);
  const service = createPermissionService();

  await service.requestPermission('microphone');

  expect(await service.getStatus('microphone')).toBe('denied');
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
