const {withEntitlementsPlist} = require('expo/config-plugins');

// expo-notifications always adds this entitlement, which a local reminder does not need and a free
// Apple account cannot sign. Mods run last to first, so this plugin is listed before it.
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
