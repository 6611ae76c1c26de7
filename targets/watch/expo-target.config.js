/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'AftertakeWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: `../../${config.icon}`,
  colors: { $accent: '#0A84FF' },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
});
