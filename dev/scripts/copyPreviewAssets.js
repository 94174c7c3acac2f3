// Fills dev/public with the favicon and the WebAssembly builds of Skia and the QR decoder, so no CDN is needed.
const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../public');
const ASSET_MODULES = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'zxing-wasm/reader/zxing_reader.wasm',
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const assetModule of ASSET_MODULES) {
  copyFileSync(require.resolve(assetModule), path.join(OUTPUT_DIRECTORY, path.basename(assetModule)));
}
copyFileSync(path.join(__dirname, '../../assets/images/stall.png'), path.join(OUTPUT_DIRECTORY, 'favicon.ico'));
