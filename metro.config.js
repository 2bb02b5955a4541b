const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles');
// A module is evaluated when one of its exports is first used, so a screen behind `getComponent` costs nothing at the
// start. An import without a name, such as a polyfill's, is still evaluated in order.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
