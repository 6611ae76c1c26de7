import createConfig from '../../app.config';
import fixtures from '../fixtures/watchMessages.json';

import { prebuildProject, type PrebuiltProject } from './helpers/prebuildProject';

const WEAR_SOURCE_DIRECTORY = 'targets/wear/app/src/main/java/app/aftertake/wear';
const PHONE_MODULE_DIRECTORY = 'modules/wear-link/android/src/main';
const PHONE_SERVICE_PATH = `${PHONE_MODULE_DIRECTORY}/java/app/aftertake/wearlink/WearRequestService.kt`;

let project: PrebuiltProject;

function readKotlinConstant(filePath: string, name: string): string {
  const match = new RegExp(`const val ${name} = "(.+)"`).exec(project.readFile(filePath));
  if (!match) throw new Error(`No string constant: name=${name}, filePath=${filePath}`);
  return match[1];
}

beforeAll(() => {
  project = prebuildProject('ios');
});

afterAll(() => project.deleteProject());

describe('the watchOS app', () => {
  const readXcodeProject = () => project.readFile('ios/Aftertake.xcodeproj/project.pbxproj');

  test('is embedded in the phone app', () => {
    expect(readXcodeProject()).toMatch(/AftertakeWatch\.app in Embed Watch Content/);
  });

  test('names the phone app as its companion', () => {
    expect(readXcodeProject()).toMatch(/WKCompanionAppBundleIdentifier = "?app\.aftertake"?;/);
  });

  test('has an icon', () => {
    const iconSet = project.readFile(
      'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json',
    );

    expect(JSON.parse(iconSet).images).toMatchObject([{ platform: 'watchos' }]);
  });
});

describe('the Wear OS app', () => {
  const WATCH_LINK_PATH = `${WEAR_SOURCE_DIRECTORY}/WatchLink.kt`;

  test('has the application ID of the phone app', () => {
    expect(project.readFile('targets/wear/app/build.gradle.kts')).toContain(
      `applicationId = "${createConfig().android?.package}"`,
    );
  });

  test('sends to the path that the phone listens on', () => {
    const requestPath = readKotlinConstant(WATCH_LINK_PATH, 'REQUEST_PATH');

    expect(readKotlinConstant(PHONE_SERVICE_PATH, 'REQUEST_PATH')).toBe(requestPath);
    expect(project.readFile(`${PHONE_MODULE_DIRECTORY}/AndroidManifest.xml`)).toContain(
      `android:path="${requestPath}"`,
    );
  });

  test('looks for the capability that the phone advertises', () => {
    expect(project.readFile(`${PHONE_MODULE_DIRECTORY}/res/values/wear.xml`)).toContain(
      `<item>${readKotlinConstant(WATCH_LINK_PATH, 'PHONE_CAPABILITY')}</item>`,
    );
  });
});

test.each([PHONE_SERVICE_PATH, 'modules/wear-link/ios/WatchFallbackSubscriber.swift'])(
  '%s uses the outcome that the watches expect without JavaScript',
  (filePath) => {
    expect(project.readFile(filePath)).toContain(`"${fixtures.appNotRunning.fields.outcome}"`);
  },
);
