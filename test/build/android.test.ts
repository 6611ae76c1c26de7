import { XML } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { prebuildProject, type PrebuiltProject } from './helpers/prebuildProject';

type Attributes = Record<string, string | undefined>;
type Element = { $?: Attributes } & { [tagName: string]: Element[] | undefined };

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const SHORTCUTS_PATH = 'android/app/src/main/res/xml/shortcuts.xml';
const COMPONENT_TAGS = ['activity', 'activity-alias', 'service', 'receiver', 'provider'];

let project: PrebuiltProject;
/** The app's and every Expo module's. Gradle also merges those of Maven dependencies. */
let manifests: Element[];
let shortcuts: Element;

async function readRootElement(filePath: string): Promise<Element> {
  return Object.values(await XML.readXMLAsync({ path: filePath }))[0] as Element;
}

/** Returns the attributes of the elements at `tagPath`, such as `application/service`. */
function listAttributes(roots: Element[], tagPath: string): Attributes[] {
  let elements = roots;
  for (const tagName of tagPath.split('/')) {
    elements = elements.flatMap((element) => element[tagName] ?? []);
  }
  return elements.map((element) => element.$ ?? {});
}

function listComponents(): Attributes[] {
  return COMPONENT_TAGS.flatMap((tagName) => listAttributes(manifests, `application/${tagName}`));
}

function getShortName(attributes: Attributes): string | undefined {
  return attributes['android:name']?.split('.').pop();
}

function findComponent(className: string): Attributes | undefined {
  return listComponents().find((component) => getShortName(component) === className);
}

beforeAll(async () => {
  project = prebuildProject('android');
  const manifestPaths = project.autolinkedModules
    .flatMap((module) => module.projects ?? [])
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  manifests = await Promise.all(
    [path.join(project.projectRoot, APP_MANIFEST_PATH), ...manifestPaths].map(readRootElement),
  );
  shortcuts = await readRootElement(path.join(project.projectRoot, SHORTCUTS_PATH));
});

afterAll(() => project.deleteProject());

test('autolinks every local module', () => {
  const packageNames = project.autolinkedModules.map((module) => module.packageName);

  expect(project.localModuleNames).toContain('audio-session');
  expect(packageNames).toEqual(expect.arrayContaining(project.localModuleNames));
});

test('requests only the permissions that it uses', () => {
  const permissions = listAttributes(manifests, 'uses-permission');
  const removedNames = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map(getShortName);

  const names = permissions.map(getShortName).filter((name) => !removedNames.includes(name));

  expect([...new Set(names)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('has one microphone service, which outlives the task', () => {
  const services = listComponents().filter(
    (component) => component['android:foregroundServiceType'] === 'microphone',
  );

  expect(services).toMatchObject([
    { 'android:name': '.CaptureService', 'android:stopWithTask': 'false' },
  ]);
});

test('exports only the components that the system must reach', () => {
  const exportedNames = listComponents()
    .filter((component) => component['android:exported'] === 'true')
    .map(getShortName);

  expect(exportedNames.sort()).toEqual([
    'ConfirmCommandActivity',
    'MainActivity',
    'SaveClipTileService',
    'WearRequestService',
  ]);
});

test('lets only the system bind the Quick Settings tile', () => {
  expect(findComponent('SaveClipTileService')).toMatchObject({
    'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
  });
});

test('turns backup off', () => {
  expect(listAttributes(manifests, 'application')[0]['android:allowBackup']).toBe('false');
});

test('targets Android 8 and later', () => {
  expect(project.readFile('android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
});

test('locks phones to portrait and lets tablets rotate', () => {
  const source = project.readFile('android/app/src/main/java/app/aftertake/MainActivity.kt');

  expect(findComponent('MainActivity')).toMatchObject({ 'android:screenOrientation': 'portrait' });
  expect(source).toContain('SCREEN_ORIENTATION_UNSPECIFIED');
});

describe('shortcuts', () => {
  test('are attached to an activity', () => {
    expect(listAttributes(manifests, 'application/activity/meta-data')).toContainEqual({
      'android:name': 'android.app.shortcuts',
      'android:resource': '@xml/shortcuts',
    });
  });

  test('offer save, start and stop in the launcher', () => {
    const extras = listAttributes([shortcuts], 'shortcut/intent/extra');

    expect(extras.map((extra) => extra['android:value'])).toEqual(['save', 'start', 'stop']);
  });

  test.each([
    { tagName: 'shortcut', className: 'ShortcutActivity', isExported: false },
    { tagName: 'capability', className: 'ConfirmCommandActivity', isExported: true },
  ])('send each $tagName to $className', ({ tagName, className, isExported }) => {
    const intents = listAttributes([shortcuts], `${tagName}/intent`);

    expect(new Set(intents.map((intent) => intent['android:targetClass']))).toEqual(
      new Set([`app.aftertake.remotecommands.${className}`]),
    );
    expect(findComponent(className)).toMatchObject({ 'android:exported': String(isExported) });
  });

  test('refer only to resources that exist', () => {
    const directory = path.join(
      project.projectRoot,
      'modules/remote-commands/android/src/main/res',
    );
    const strings = readFileSync(path.join(directory, 'values/strings.xml'), 'utf8');
    const drawables = readdirSync(path.join(directory, 'drawable'));

    const missingReferences = [...project.readFile(SHORTCUTS_PATH).matchAll(/"@(\w+)\/(\w+)"/g)]
      .filter(([, type, name]) =>
        type === 'drawable' ? !drawables.includes(`${name}.xml`) : !strings.includes(`"${name}"`),
      )
      .map(([reference]) => reference);

    expect(missingReferences).toEqual([]);
  });
});

test('leaves the iOS-only widgets library out', () => {
  const packageNames = project.autolinkedModules.map((module) => module.packageName);

  expect(packageNames).not.toContain('expo-widgets');
});
