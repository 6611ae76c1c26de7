const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes `aps-environment`, which expo-widgets adds even when push updates are off.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
