const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CONFIG_CHANGES = ['fontScale', 'density', 'fontWeightAdjustment', 'colorMode'];

/**
 * Keeps Android from recreating the activity when the font or display settings change. A new activity has lost the
 * open forms and the ink of a signature, and can no longer open the camera or the gallery.
 */
module.exports = function withHandledConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
