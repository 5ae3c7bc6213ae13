const { readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const PROJECT_ROOT = resolve(__dirname, '../..');
// Metro's own cache key omits the Babel configuration, and the cached output of import() holds an absolute path.
const CACHE_VERSION = PROJECT_ROOT + readFileSync(resolve(PROJECT_ROOT, 'babel.config.js'), 'utf8');
const BROWSER_REM_PIXELS = 16;

/** NativeWind wraps `transformer.getTransformOptions` to compile the styles, so `overrides` are merged first. */
function createMetroConfig(overrides = {}) {
  const config = mergeConfig(getDefaultConfig(PROJECT_ROOT), { cacheVersion: CACHE_VERSION }, overrides);
  return withNativeWind(config, {
    input: './global.css',
    inlineRem: BROWSER_REM_PIXELS,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
