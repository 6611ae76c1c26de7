const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const UNLOCK_ORIENTATION = `    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_UNSPECIFIED
    }`;

/**
 * Lifts the portrait lock on Android tablets. The manifest cannot vary it by screen size.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withTabletRotation(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: UNLOCK_ORIENTATION,
      tag: 'tablet-rotation',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activityConfig;
  });
};
