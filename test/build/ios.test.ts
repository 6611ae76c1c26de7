import { IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { prebuildProject, type PrebuiltProject } from './helpers/prebuildProject';
import { runExpo } from './helpers/runExpo';

const INFO_PLIST_PATH = 'ios/Aftertake/Info.plist';

let project: PrebuiltProject;

/** Returns the strings of the value of `key`, which is a string or an array of strings. */
function readPlistStrings(plistPath: string, key: string): string[] {
  const pattern = new RegExp(`<key>${key}</key>\\s*(<array>.*?</array>|<string>.*?</string>)`, 's');
  const value = pattern.exec(project.readFile(plistPath))?.[1] ?? '';
  return [...value.matchAll(/<string>(.*?)<\/string>/g)].map((match) => match[1]);
}

function listTargets() {
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.projectRoot);
  return IOSConfig.Target.getNativeTargets(xcodeProject).map(([, target]) => ({
    ...target,
    name: IOSConfig.XcodeUtils.unquote(target.name),
  }));
}

/** Returns the podspecs of the libraries that are not Expo modules. */
function listLibraryPodspecPaths(): string[] {
  const configArguments = ['react-native-config', '--json', '--platform', 'ios'];
  const config: { dependencies: Record<string, { platforms: { ios: { podspecPath: string } } }> } =
    JSON.parse(runExpo('expo-modules-autolinking', configArguments, project.projectRoot));
  return Object.values(config.dependencies).map(({ platforms }) => platforms.ios.podspecPath);
}

beforeAll(() => {
  project = prebuildProject('ios');
});

afterAll(() => project.deleteProject());

test('autolinks every local module', () => {
  const packageNames = project.autolinkedModules.map((module) => module.packageName);

  expect(project.localModuleNames).toContain('audio-session');
  expect(packageNames).toEqual(expect.arrayContaining(project.localModuleNames));
});

test('no library pod has the name of a system framework that it links', () => {
  const conflictingPaths = listLibraryPodspecPaths().filter((podspecPath) => {
    const podName = path.basename(podspecPath, '.podspec');
    return new RegExp(`frameworks.*["']${podName}["']`).test(readFileSync(podspecPath, 'utf8'));
  });

  expect(conflictingPaths).toEqual([]);
});

test('has the expected targets', () => {
  const targetNames = listTargets().map((target) => target.name);

  expect(targetNames.sort()).toEqual(['Aftertake', 'AftertakeWatch', 'ExpoWidgetsTarget']);
});

test('compiles the App Intents into the app target', () => {
  expect(listTargets().find((target) => target.name === 'Aftertake')).toMatchObject({
    fileSystemSynchronizedGroups: [{ comment: 'targets/intents' }],
  });
});

test('has an App Shortcut for save, start and stop', () => {
  const intents = project.readFile('targets/intents/RecorderIntents.swift');
  const shortcuts = project.readFile('targets/intents/RecorderShortcuts.swift');

  const expectedNames = ['SaveClipIntent', 'StartRecordingIntent', 'StopRecordingIntent'];
  expect(intents.match(/\w+(?=: AppIntent\b)/g)).toEqual(expectedNames);
  expect(shortcuts.match(/(?<=intent: )\w+/g)).toEqual(expectedNames);
});

test('asks only for the camera, the microphone and speech recognition', () => {
  expect(project.readFile(INFO_PLIST_PATH).match(/\w+(?=UsageDescription)/g)).toEqual([
    'NSCamera',
    'NSMicrophone',
    'NSSpeechRecognition',
  ]);
});

test.each(['NSCamera', 'NSMicrophone', 'NSSpeechRecognition'])(
  'explains %s in its own words',
  (name) => {
    const [text] = readPlistStrings(INFO_PLIST_PATH, `${name}UsageDescription`);

    expect(text).toMatch(/^Aftertake /);
  },
);

test('has audio as its only background mode', () => {
  expect(readPlistStrings(INFO_PLIST_PATH, 'UIBackgroundModes')).toEqual(['audio']);
});

test('supports Live Activities', () => {
  expect(project.readFile(INFO_PLIST_PATH)).toMatch(/NSSupportsLiveActivities<\/key>\s*<true/);
});

test.each(['Aftertake', 'ExpoWidgetsTarget'])(
  '%s has the app group and no aps-environment or other entitlement',
  (targetName) => {
    const entitlementsPath = `ios/${targetName}/${targetName}.entitlements`;
    const key = 'com.apple.security.application-groups';

    expect(project.readFile(entitlementsPath).match(/(?<=<key>)[^<]+/g)).toEqual([key]);
    expect(readPlistStrings(entitlementsPath, key)).toEqual(['group.app.aftertake']);
  },
);

test('allows landscape only on iPad', () => {
  const key = 'UISupportedInterfaceOrientations';
  const landscape = 'UIInterfaceOrientationLandscapeLeft';

  expect(readPlistStrings(INFO_PLIST_PATH, key)).not.toContain(landscape);
  expect(readPlistStrings(INFO_PLIST_PATH, `${key}~ipad`)).toContain(landscape);
});

test('declares no tracking in its privacy manifest', () => {
  const manifest = project.readFile('ios/Aftertake/PrivacyInfo.xcprivacy');

  expect(manifest).toMatch(/NSPrivacyTracking<\/key>\s*<false/);
});
