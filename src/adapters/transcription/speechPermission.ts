import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../../permissions/PermissionService';

// Android has no speech permission. There the library resolves `granted`, but logs a warning.
const REQUIRES_PERMISSION = Platform.OS === 'ios';

export async function getSpeechPermissionStatus(): Promise<PermissionStatus> {
  if (!REQUIRES_PERMISSION) return 'granted';
  return (await ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync()).status;
}

export async function requestSpeechPermission(): Promise<PermissionStatus> {
  if (!REQUIRES_PERMISSION) return 'granted';
  return (await ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync()).status;
}
