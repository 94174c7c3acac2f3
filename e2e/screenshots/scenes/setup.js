const QRCode = require('qrcode');

const { getTile, startMouseDrag } = require('../../support/setupGrid');

async function openSetup(app) {
  await app.openBooth();
  await app.openTab(app.t('tabs.Setup'));
}

async function openEditor(app, tileIndex) {
  await getTile(app.page, tileIndex).click();
  await app.page.getByRole('switch').waitFor();
}

function pressExactButton(app, key) {
  return app.page.getByRole('button', { name: app.t(key), exact: true }).click();
}

function dismissSheet(app) {
  return app.getButton(app.t('common.close')).click({ position: { x: 4, y: 4 } });
}

async function captureEmptyBooth(app) {
  await openSetup(app);
  await app.captureScreen('grid');
  await app.pressButton(app.t('setup.addItem'));
  await app.captureScreen('editor');
  await app.fillField(app.t('productEditor.initialStock'), '3.5');
  await pressExactButton(app, 'common.save');
  await app.captureScreen('editor-errors');
  await app.pressButton(app.t('productEditor.addCategory'));
  await app.captureScreen('category');
}

async function captureArranging(app) {
  await openSetup(app);
  await app.captureScreen('idle');
  await startMouseDrag(app.page, getTile(app.page, 0), getTile(app.page, 4), { x: -28, y: -24 });
  await app.captureScreen('dragging');
  await app.page.mouse.up();
  await app.pressButton(app.t('setup.dragHint'));
  await getTile(app.page, 1).click();
  await app.captureScreen('moving');
}

async function captureEditor(app) {
  await openSetup(app);
  await openEditor(app, 1);
  await app.captureScreen('form');
  await app.pressButton(app.t('productEditor.changePhoto'));
  await app.captureScreen('photo-menu');
  await dismissSheet(app);
  await app.pressButton(app.t('productEditor.category', { category: '' }).trim());
  await app.captureScreen('category');
  await dismissSheet(app);
  await app.pressButton(app.t('common.shared'));
  await app.pressButton(app.t('productEditor.duplicate'));
  await app.captureScreen('save-first');
  await app.pressButton(app.t('productEditor.saveAndDuplicate'));
  await app.captureScreen('owner-change');
  await app.pressButton(app.t('ownerChange.keep'));
  await app.getButton(app.t('productEditor.saveAndAddAnother')).waitFor();
  await app.captureScreen('copy');
}

async function capturePages(app) {
  await openSetup(app);
  await app.pressButton(app.t('setup.nextPage'));
  await app.captureScreen('second');
  await app.pressButton(/^37–72/);
  await app.captureScreen('menu');
  await dismissSheet(app);
  await app.pressButton(app.t('setup.search'));
  await app.fillField(app.t('setup.searchField'), 'zine');
  await app.captureScreen('search');
}

async function captureExtremeValues(app) {
  await openSetup(app);
  await app.captureScreen('grid');
  await openEditor(app, 3);
  await app.captureScreen('editor');
  await app.page.getByRole('switch').scrollIntoViewIfNeeded();
  await app.captureScreen('editor-end');
  await app.pressButton(app.t('productEditor.delete'));
  await app.captureScreen('delete');
}

async function captureReadOnlyBooth(app) {
  await app.pressButton(/^(Paper Garden|종이 정원)/);
  await app.openTab(app.t('tabs.Setup'));
  await app.captureScreen('grid');
  await openEditor(app, 0);
  await app.captureScreen('editor');
}

async function captureTransferForm(app) {
  await app.pressButton(app.t('boothMenu.open', { name: '' }).trim());
  await app.pressButton(app.t('boothMenu.transfer'));
  await app.captureScreen('form');
}

async function captureTransferQr(app) {
  await captureTransferForm(app);
  const buffer = await QRCode.toBuffer('https://pay.example.com/moonlight-cats', { width: 600 });
  await app.pressButton(app.t('transferDetails.addQr'));
  await app.chooseFile(app.t('photo.library'), { name: 'qr.png', mimeType: 'image/png', buffer });
  await app.getButton(app.t('transferDetails.changeQr')).scrollIntoViewIfNeeded();
  await app.captureScreen('qr');
}

module.exports = [
  { name: 'setup-empty', query: { scenario: 'blank' }, run: captureEmptyBooth },
  { name: 'setup-grid', query: { scenario: 'demo' }, run: captureArranging },
  { name: 'setup-editor', query: { scenario: 'demo' }, run: captureEditor },
  { name: 'setup-pages', query: { scenario: 'usual' }, run: capturePages },
  { name: 'setup-extreme', query: { scenario: 'extreme' }, run: captureExtremeValues },
  { name: 'setup-read-only', query: { scenario: 'twoBooths' }, run: captureReadOnlyBooth },
  { name: 'setup-transfer-blank', query: { scenario: 'blank' }, run: captureTransferForm },
  { name: 'setup-transfer-demo', query: { scenario: 'demo' }, run: captureTransferQr },
  { name: 'setup-transfer-extreme', query: { scenario: 'extreme' }, run: captureTransferForm },
];
