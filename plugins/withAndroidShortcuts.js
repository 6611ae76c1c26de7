const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const path = require('node:path');

const MODULE_PACKAGE = 'app.aftertake.remotecommands';
const METADATA_NAME = 'android.app.shortcuts';
const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';

/** Each has a label, an icon and spoken synonyms in the resources of modules/remote-commands. */
const COMMANDS = ['save', 'start', 'stop'];

function createIntentAttributes(applicationId, activityName) {
  return {
    'android:action': 'android.intent.action.VIEW',
    'android:targetPackage': applicationId,
    'android:targetClass': `${MODULE_PACKAGE}.${activityName}`,
  };
}

/** The system starts a shortcut under the app's identity, so its activity need not be exported. */
function createLauncherShortcut(applicationId, command) {
  return {
    $: {
      'android:shortcutId': `launcher_${command}`,
      'android:icon': `@drawable/ic_command_${command}`,
      'android:shortcutShortLabel': `@string/command_${command}`,
    },
    intent: {
      $: createIntentAttributes(applicationId, 'ShortcutActivity'),
      extra: { $: { 'android:name': 'command', 'android:value': command } },
    },
  };
}

/** The assistant passes the ID of the shortcut whose synonyms match as the `feature` parameter. */
function createAssistantShortcut(command) {
  return {
    $: {
      'android:shortcutId': command,
      'android:shortcutShortLabel': `@string/command_${command}`,
    },
    'capability-binding': {
      $: { 'android:key': CAPABILITY },
      'parameter-binding': {
        $: { 'android:key': 'feature', 'android:value': `@array/command_${command}_synonyms` },
      },
    },
  };
}

function createShortcutsXml(applicationId) {
  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: {
        $: { 'android:name': CAPABILITY },
        intent: {
          $: createIntentAttributes(applicationId, 'ConfirmCommandActivity'),
          parameter: { $: { 'android:name': 'feature', 'android:key': 'command' } },
        },
      },
      shortcut: [
        ...COMMANDS.map((command) => createLauncherShortcut(applicationId, command)),
        ...COMMANDS.map(createAssistantShortcut),
      ],
    },
  };
}

/**
 * Adds the launcher shortcuts and the assistant capability. They cannot be resources of the module,
 * because they name the application ID and attach to the main activity.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidShortcuts(config) {
  const configWithMetadata = withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== METADATA_NAME),
      { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
    ];
    return manifestConfig;
  });

  return withDangerousMod(configWithMetadata, [
    'android',
    async (projectConfig) => {
      await XML.writeXMLAsync({
        path: path.join(
          projectConfig.modRequest.platformProjectRoot,
          'app/src/main/res/xml/shortcuts.xml',
        ),
        xml: createShortcutsXml(projectConfig.android.package),
      });
      return projectConfig;
    },
  ]);
};
