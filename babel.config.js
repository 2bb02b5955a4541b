module.exports = function createBabelConfig(api) {
  api.cache(true);
  // Paper's plugin replaces imports of its index, which would load every component.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
