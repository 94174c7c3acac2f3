// Renders the app icon, the adaptive icon and the splash image from assets/images/stall.svg.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { launchChromium } = require('../e2e/support/chromium');

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGES = [
  { fileName: 'icon.png', size: 1024, stallScale: 0.86, frameStyle: 'background: #FCE7F3' },
  { fileName: 'adaptive-icon.png', size: 1024, stallScale: 0.56, frameStyle: '' },
  { fileName: 'stall.png', size: 672, stallScale: 0.9, frameStyle: 'background: #FCE7F3; border-radius: 50%' },
];

async function main() {
  const svg = readFileSync(path.join(IMAGE_DIRECTORY, 'stall.svg'), 'utf8');
  const browser = await launchChromium();
  for (const { fileName, size, stallScale, frameStyle } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<div style="position: fixed; inset: 0; ${frameStyle}"><div style="scale: ${stallScale}; translate: 0 -2%">${svg}</div></div>`,
    );
    await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

main();
