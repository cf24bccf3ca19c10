const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-widgets always adds this entitlement. Mods run in reverse order, so app.json lists this plugin before it. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
