import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';

const APP_ID = 'app.aftertake';
const ICON_BACKGROUND = '#111113';

const PERMISSION_TEXTS = {
  microphone:
    'Aftertake records with the microphone so that you can save a moment after it happens.',
  camera: 'Aftertake uses the camera while you record video.',
  speech:
    'Aftertake turns your clips into searchable text on this device. Audio is never uploaded.',
};

const environmentSchema = z.object({
  /** Signs the widget extension and the watch app. */
  APPLE_TEAM_ID: z.string().optional(),
  AFTERTAKE_PREMIUM_PRODUCT_ID: z.string().default(`${APP_ID}.premium`),
  AFTERTAKE_ASSISTANT_ENDPOINT: z
    .url({ protocol: /^https$/, error: 'must be an https:// URL' })
    .optional(),
});

function readEnvironment() {
  // CI systems pass an unset variable as an empty string.
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function declareApiUse(category: string, ...reasonCodes: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasonCodes,
  };
}

export default function createConfig(): ExpoConfig {
  const environment = readEnvironment();
  return {
    name: 'Aftertake',
    slug: 'aftertake',
    scheme: 'aftertake',
    version,
    platforms: ['ios', 'android'],
    // For phones. `supportsTablet` and withTabletRotation let tablets rotate.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: environment.APPLE_TEAM_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: [
          // Shows the free space, and checks it before a write.
          declareApiUse('DiskSpace', '85F4.1', 'E174.1'),
          // The app's own files, and files that the user picks.
          declareApiUse('FileTimestamp', 'C617.1', '3B52.1'),
          declareApiUse('SystemBootTime', '35F9.1'),
          // The app's own defaults, and those shared with the Live Activity.
          declareApiUse('UserDefaults', 'CA92.1', '1C8F.1'),
        ],
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: ICON_BACKGROUND,
      },
      // Expo's template and expo-file-system request these, and the app uses none.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      'expo-router',
      [
        'expo-build-properties',
        { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-light.png',
          imageWidth: 160,
          backgroundColor: '#FFFFFF',
          dark: { image: './assets/images/splash-dark.png', backgroundColor: '#000000' },
        },
      ],
      // `enableBackgroundPlayback` adds iOS's audio background mode, which also covers recording.
      // Android records in modules/audio-session's service, so expo-audio's is left out.
      [
        'expo-audio',
        { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: true },
      ],
      [
        'expo-camera',
        {
          cameraPermission: PERMISSION_TEXTS.camera,
          microphonePermission: PERMISSION_TEXTS.microphone,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-speech-recognition',
        {
          speechRecognitionPermission: PERMISSION_TEXTS.speech,
          // Android System Intelligence, the on-device recognizer.
          androidSpeechServicePackages: ['com.google.android.as'],
          microphonePermission: PERMISSION_TEXTS.microphone,
        },
      ],
      // A plugin's changes apply after those of the plugins listed below it.
      './plugins/withoutPushEntitlement',
      [
        'expo-widgets',
        { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` },
      ],
      // Embeds the watchOS app of targets/watch.
      '@bacons/apple-targets',
      './plugins/withAndroidShortcuts',
      './plugins/withTabletRotation',
    ],
    // iOS discovers App Intents only in the app target, so this directory is compiled into it.
    experiments: { inlineModules: { watchedDirectories: ['targets/intents'] } },
    extra: {
      premiumProductId: environment.AFTERTAKE_PREMIUM_PRODUCT_ID,
      assistantEndpoint: environment.AFTERTAKE_ASSISTANT_ENDPOINT,
    },
  };
}
