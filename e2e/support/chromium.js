const { existsSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Skia needs WebGL, which a machine without a GPU gets from SwiftShader. */
function getLaunchOptions(extraArgs = []) {
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader', '--disable-quic', ...extraArgs] };
}

function launchChromium(extraArgs) {
  return chromium.launch(getLaunchOptions(extraArgs));
}

module.exports = { getLaunchOptions, launchChromium };
