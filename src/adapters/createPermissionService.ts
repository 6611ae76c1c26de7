import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../permissions/PermissionService';

import {
  getSpeechPermissionStatus,
  requestSpeechPermission,
} from './transcription/speechPermission';

type SystemPermission = {
  getStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
};

const NOT_REQUIRED: SystemPermission = {
  getStatus: async () => 'granted',
  requestPermission: async () => 'granted',
};

function createExpoPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): SystemPermission {
  let wasRequested = false;
  return {
    getStatus: async () => {
      const { status, canAskAgain } = await getResponse();
      // Android reports an expired "Only this time" grant as denied, although it prompts again.
      return status === 'denied' && canAskAgain && !wasRequested ? 'undetermined' : status;
    },
    requestPermission: async () => {
      wasRequested = true;
      return (await requestResponse()).status;
    },
  };
}

/** Android 13 and later hide the recording notification without this permission. */
function createNotificationPermission(): SystemPermission {
  if (Platform.OS !== 'android' || Platform.Version < 33) return NOT_REQUIRED;
  const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
  // `check` does not tell a denial from a permission that was never requested.
  let wasRequested = false;
  async function getStatus(): Promise<PermissionStatus> {
    if (await PermissionsAndroid.check(permission)) return 'granted';
    return wasRequested ? 'denied' : 'undetermined';
  }
  return {
    getStatus,
    requestPermission: async () => {
      await PermissionsAndroid.request(permission);
      wasRequested = true;
      return getStatus();
    },
  };
}

export function createPermissionService(): PermissionService {
  const permissions: Record<PermissionName, SystemPermission> = {
    microphone: createExpoPermission(
      getRecordingPermissionsAsync,
      requestRecordingPermissionsAsync,
    ),
    camera: createExpoPermission(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    speech: { getStatus: getSpeechPermissionStatus, requestPermission: requestSpeechPermission },
    notifications: createNotificationPermission(),
  };
  return {
    getStatus: (name) => permissions[name].getStatus(),
    requestPermission: (name) => permissions[name].requestPermission(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
