const { withInfoPlist } = require('expo/config-plugins');

/** Removes the iOS background mode `fetch`, which expo-task-manager adds and the app does not use. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
