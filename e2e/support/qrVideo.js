const QRCode = require('qrcode');

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_PIXELS = 8;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA = 128;

/** Returns a one-frame Y4M video of the QR for `code`, which Chromium can play as its camera. */
function buildQrVideo(code) {
  const { modules } = QRCode.create(code);
  const qrPixels = modules.size * MODULE_PIXELS;
  const left = (WIDTH - qrPixels) / 2;
  const top = (HEIGHT - qrPixels) / 2;

  const lumaPlane = Buffer.alloc(WIDTH * HEIGHT, WHITE_LUMA);
  for (let y = 0; y < qrPixels; y += 1) {
    for (let x = 0; x < qrPixels; x += 1) {
      const isDark = modules.get(Math.floor(y / MODULE_PIXELS), Math.floor(x / MODULE_PIXELS));
      if (isDark) lumaPlane[(top + y) * WIDTH + left + x] = BLACK_LUMA;
    }
  }

  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const chromaPlanes = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  return Buffer.concat([header, lumaPlane, chromaPlanes]);
}

module.exports = { buildQrVideo };
