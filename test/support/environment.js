const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const pendingCanvasKit = initializeCanvasKit();

/** React Native's test environment, with the CanvasKit global that Skia's Jest mock needs. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await pendingCanvasKit;
  }
};
