const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const BROWSER_REM_PIXELS = 16;

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The cached output of import() holds an absolute path, so checkouts cannot share cache entries.
  cacheVersion: __dirname,
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: BROWSER_REM_PIXELS,
  disableTypeScriptGeneration: true,
});
