const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Removes the push entitlement and the background fetch mode that library plugins always add. */
module.exports = function withoutUnusedIosCapabilities(config) {
    const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });
    return withInfoPlist(configWithoutPush, (modConfig) => {
        const { UIBackgroundModes: modes } = modConfig.modResults;
        modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
        return modConfig;
    });
};
