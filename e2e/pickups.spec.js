const { rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { getLaunchOptions } = require('./support/chromium');
const { expect, test } = require('./support/fixtures');
const { buildQrVideo } = require('./support/qrVideo');

const CODE = 'https://forms.example.com/pickup/김미나-0419';
const VIDEO_PATH = path.join(tmpdir(), `wanpan-qr-${process.pid}.y4m`);

test.use({
  permissions: ['camera'],
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});

test.beforeAll(() => writeFileSync(VIDEO_PATH, buildQrVideo(CODE)));
test.afterAll(() => rmSync(VIDEO_PATH));

async function photographQr(app) {
  await app.openBooth();
  await app.openTab('Pickups');
  await app.pressButton('Photograph QR');
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  await app.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await app.pressButton('Take photo');
}

test('decodes a real QR from the camera', async ({ app }) => {
  await app.launch({ scenario: 'blank' });

  await photographQr(app);

  await expect(app.getText(CODE)).toBeVisible();
});

test('knows a photographed QR again after a reload', async ({ app }) => {
  await app.launch({ scenario: 'blank' });
  await photographQr(app);
  await app.pressButton('Keep pending');

  await app.launch();
  await photographQr(app);

  await expect(app.getText('Already scanned')).toBeVisible();
});
