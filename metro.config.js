const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const BROWSER_REM_PIXELS = 16;

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: BROWSER_REM_PIXELS,
  disableTypeScriptGeneration: true,
});
