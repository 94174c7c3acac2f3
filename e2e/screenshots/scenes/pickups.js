const QRCode = require('qrcode');

const NEW_CODE = 'https://forms.example.com/pickup/M3X8-0102';
const TRANSFER_CODE = 'https://pay.example.com/send/moonlight-cats';

async function openPickups(app) {
  await app.openBooth();
  await app.openTab(app.t('tabs.Pickups'));
}

/** Replaces the camera's picture with a table on which a buyer's phone shows `codes`. */
async function showCodesToCamera(page, codes) {
  const imageUris = await Promise.all(codes.map((code) => QRCode.toDataURL(code, { width: 240, margin: 2 })));
  await page.context().grantPermissions(['camera']);
  await page.evaluate(async (uris) => {
    const images = await Promise.all(uris.map(async (uri) => createImageBitmap(await (await fetch(uri)).blob())));
    const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 960 });
    const context = canvas.getContext('2d');

    function drawBox(color, width, height, radius) {
      context.fillStyle = color;
      context.beginPath();
      context.roundRect((canvas.width - width) / 2, (canvas.height - height) / 2, width, height, radius);
      context.fill();
    }

    setInterval(() => {
      drawBox('#7C6A5B', canvas.width, canvas.height, 0);
      drawBox('#1F2937', 300, 620, 44);
      drawBox('#FFFFFF', 280, 600, 36);
      images.forEach((image, index) => context.drawImage(image, 240, 480 - images.length * 120 + index * 240));
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, imageUris);
}

async function openCamera(app, codes) {
  await showCodesToCamera(app.page, codes);
  await app.pressButton(app.t('pickups.photographQr'));
  await app.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
}

async function takePhoto(app, expectedTextKey) {
  await app.pressButton(app.t('pickups.camera.shutter'));
  await app.getText(app.t(expectedTextKey)).waitFor();
}

async function captureList(app, name) {
  await app.getButton(app.t('pickups.list.search')).waitFor();
  await app.captureScreen(name);
}

function openDetails(app, rowIndex) {
  const name = app.t('pickups.list.openDetails', { code: '' });
  return app.page.getByRole('button', { name }).nth(rowIndex).click();
}

module.exports = [
  {
    name: 'pickups-list',
    query: { scenario: 'demo' },
    async run(app) {
      const { t, captureScreen } = app;
      await openPickups(app);
      await captureList(app, 'all');
      await openDetails(app, 1);
      await captureScreen('details-pending');
      await app.pressButton(t('pickups.details.handOver'));
      await app.getButton(t('pickups.filters.pending', { pickupCount: 1 })).waitFor();
      await captureScreen('undo');
      await app.getText(t('pickups.toasts.handed')).click();
      await openDetails(app, 3);
      await captureScreen('details-handed');
      await app.pressButton(t('common.delete'));
      await captureScreen('delete');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.done'));
      await app.pressButton(t('pickups.list.search'));
      await app.fillField(t('pickups.list.search'), 'order');
      await captureScreen('search');
      await app.fillField(t('pickups.list.search'), '9999');
      await captureScreen('search-empty');
    },
  },
  {
    name: 'pickups-camera',
    query: { scenario: 'blank' },
    async run(app) {
      const { t, captureScreen } = app;
      await openPickups(app);
      await app.getText(t('pickups.empty.all.title')).waitFor();
      await captureScreen('empty-list');
      await openCamera(app, [NEW_CODE]);
      await captureScreen('ready');
      await takePhoto(app, 'pickups.details.handOver');
      await app.pressButton(t('pickups.details.handOver'));
      await app.getText(t('pickups.toasts.handed')).click();
      await app.pressButton(t('pickups.filters.pending', { pickupCount: 0 }));
      await captureScreen('nothing-pending');

      await openCamera(app, [NEW_CODE, TRANSFER_CODE]);
      await takePhoto(app, 'pickups.camera.chooseCode');
      await captureScreen('several-codes');
      await app.pressButton(/M3X8-0102/);
      await captureScreen('duplicate');
      await app.pressButton(t('pickups.duplicate.scanAnother'));
      await app.pressButton(t('common.close'));

      await openCamera(app, []);
      await app.pressButton(t('pickups.camera.torch'));
      await takePhoto(app, 'pickups.camera.hints.noCode');
      await captureScreen('no-code');
      await app.pressButton(t('pickups.typeCode.title'));
      await captureScreen('type-code');
    },
  },
  {
    name: 'pickups-permission',
    query: { scenario: 'blank' },
    async run(app) {
      const { t, page, captureScreen } = app;

      // The request stays pending without `errorName`, as it does while the system asks.
      async function captureNotice(reason, { state, errorName }) {
        await page.evaluate(
          (options) => {
            navigator.permissions.query = async () => ({ state: options.state });
            navigator.mediaDevices.getUserMedia = () =>
              options.errorName ? Promise.reject(new DOMException('', options.errorName)) : new Promise(() => {});
          },
          { state, errorName },
        );
        await app.pressButton(t('pickups.photographQr'));
        await app.getText(t(`pickups.camera.${reason}.title`)).waitFor();
        await captureScreen(reason);
        await app.pressButton(t('common.close'));
      }

      await openPickups(app);
      await captureNotice('undetermined', { state: 'prompt' });
      await captureNotice('denied', { state: 'prompt', errorName: 'NotAllowedError' });
      await captureNotice('blocked', { state: 'denied' });
      await captureNotice('unavailable', { state: 'granted', errorName: 'NotFoundError' });
    },
  },
  {
    name: 'pickups-extreme',
    query: { scenario: 'extreme' },
    async run(app) {
      await openPickups(app);
      await captureList(app, 'list');
      await openDetails(app, 0);
      await app.captureScreen('details');
    },
  },
  {
    name: 'pickups-read-only',
    query: { scenario: 'twoBooths', plan: 'free' },
    async run(app) {
      await app.pressButton(/^(Paper Garden|종이 정원)/);
      await app.openTab(app.t('tabs.Pickups'));
      await captureList(app, 'list');
      await openDetails(app, 1);
      await app.captureScreen('details');
    },
  },
];
