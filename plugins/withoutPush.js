const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-notifications and expo-task-manager ask iOS for push and background fetch, which local
 * reminders do not need. Plugins run in reverse order, so this one is listed first.
 */
module.exports = function withoutPush(config) {
  const without = (key) => (plist) => {
    delete plist.modResults[key];
    return plist;
  };
  const withoutEntitlement = withEntitlementsPlist(config, without('aps-environment'));
  return withInfoPlist(withoutEntitlement, without('UIBackgroundModes'));
};
