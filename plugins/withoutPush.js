const {withEntitlementsPlist} = require('expo/config-plugins');

/**
 * expo-notifications asks for the push entitlement, which local notifications
 * do not need. List this plugin first: the first listed is the last to run.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
