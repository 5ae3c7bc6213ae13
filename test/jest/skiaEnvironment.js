const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const createCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** The React Native test environment with the `CanvasKit` global that Skia's Jest setup reads. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await createCanvasKit({});
  }
};
