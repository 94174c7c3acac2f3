const QRCode = require('qrcode');

const TILE_NAMES = {
  stand: /^(Acrylic stand|아크릴 스탠드)/,
  catSticker: /^(Cat sticker|고양이 스티커)/,
  peachSticker: /^(Peach sticker|복숭아 스티커)/,
  soldOutZine: /^(Garden zine|정원 일러스트북)/,
};

// A tablet shows the cart's lines beside the grid and has no cart bar.
async function showCartLines(app) {
  const cartBar = app.getButton(new RegExp(`, ${app.t('cart.title')}$`));
  if (await cartBar.isVisible()) await cartBar.click();
}

async function captureSale(app) {
  const { t } = app;
  await app.openBooth();
  await app.getButton(TILE_NAMES.stand).waitFor();
  await app.captureScreen('1-ready');
  await app.pressButtons([TILE_NAMES.stand, TILE_NAMES.catSticker, TILE_NAMES.catSticker]);
  await app.captureScreen('2-cart');
  await app.pressButton(t('checkout.title'));
  await app.captureScreen('3-exact');
  await app.pressButton('10,000');
  await app.captureScreen('4-short');
  await app.pressButton(t('methods.transfer'));
  await app.captureScreen('5-transfer');
  await app.pressButton(t('methods.card_external'));
  await app.captureScreen('6-card');
  await app.pressButtons([t('methods.cash'), t('checkout.exact'), '50,000']);
  await app.captureScreen('7-change');
  await app.pressButton(t('checkout.confirm'));
  await app.getText(t('checkout.saved')).waitFor();
  await app.captureScreen('8-saved');
}

async function captureCart(app) {
  const { t } = app;
  const { stand, catSticker, peachSticker, soldOutZine } = TILE_NAMES;
  await app.openBooth();
  await app.pressButton(soldOutZine);
  await app.captureScreen('1-sold-out');
  await app.pressButtons([t('pos.soldOut.confirm'), catSticker, catSticker, catSticker, peachSticker, peachSticker]);
  await app.pressButtons([t('checkout.title'), t('discount.title'), '1,000']);
  await app.captureScreen('2-discount');
  await app.pressButton(t('discount.apply'));
  await app.captureScreen('3-discounted');
  await app.getButton(t('common.close')).click({ position: { x: 2, y: 2 } });
  await showCartLines(app);
  await app.captureScreen('4-lines');
  await app.pressButtons([t('heldCarts.hold'), stand]);
  await app.getText(t('heldCarts.button')).waitFor();
  await app.captureScreen('5-held');
  await app.pressButton(`${t('heldCarts.button')} 1`);
  await app.captureScreen('6-held-carts');
  await app.pressButtons([t('heldCarts.resume'), t('pos.search')]);
  await app.fillField(t('pos.search'), app.language === 'ko' ? 'ㅅㅌ' : 'st');
  await app.captureScreen('7-search');
  await app.fillField(t('pos.search'), 'poster');
  await app.captureScreen('8-no-match');
}

async function captureExtreme(app) {
  const { t } = app;
  const tileNames = [0, 1, 1, 2, 3].map((index) => new RegExp(`^[^−+].*${index}, ₩10,000,000`));
  await app.openBooth();
  await app.pressButtons(tileNames);
  await showCartLines(app);
  await app.captureScreen('1-lines');
  await app.pressButtons([t('heldCarts.hold'), t('heldCarts.heldTitle'), ...tileNames]);
  await app.captureScreen('2-grid');
  await app.pressButton(`${t('heldCarts.button')} 1`);
  await app.captureScreen('3-held-carts');
  await app.pressButtons([t('heldCarts.resume'), t('checkout.title')]);
  await app.captureScreen('4-cash-limit');
  await app.pressButton(t('methods.transfer'));
  await app.captureScreen('5-transfer');
  await app.pressButtons([t('discount.title'), t('discount.free')]);
  await app.captureScreen('6-discount');
}

async function captureTransferSetup(app) {
  const { t } = app;
  const qrImage = await QRCode.toBuffer('https://pay.example.com/send/big-table', { width: 480, margin: 2 });
  await app.openBooth();
  await app.pressButtons(['Sticker 1', 'Postcard 2']);
  await app.captureScreen('1-grid');
  await app.pressButtons([t('checkout.title'), t('methods.transfer')]);
  await app.captureScreen('2-no-account');
  await app.pressButton(t('checkout.transfer.addDetails'));
  await app.fillField(t('transferDetails.bankName'), 'Moonlight Bank');
  await app.fillField(t('transferDetails.accountNumber'), '0000-12-3456789');
  await app.pressButton(t('transferDetails.addQr'));
  await app.chooseFile(t('photo.library'), { name: 'qr.png', mimeType: 'image/png', buffer: qrImage });
  await app.getButton(t('transferDetails.changeQr')).waitFor();
  await app.pressButtons([t('common.save'), t('checkout.title'), t('methods.transfer')]);
  await app.getText('Moonlight Bank').waitFor();
  await app.captureScreen('3-qr');
  await app.pressButton(t('heldCarts.hold'));
  await app.getText(t('heldCarts.button')).waitFor();
  await app.captureScreen('4-held');
}

async function captureEmpty(app) {
  const { t } = app;
  await app.openBooth();
  await app.getText(t('pos.empty.title')).waitFor();
  await app.captureScreen('1-no-items');
  await app.pressButton(t('pos.empty.addItem'));
  await app.fillField(t('productEditor.name'), 'Sticker');
  await app.fillField(t('productEditor.price'), '3000');
  await app.pressButtons([t('productEditor.active'), new RegExp(`^${t('common.save')}$`)]);
  await app.getText(t('pos.allHidden.title')).waitFor();
  await app.captureScreen('2-all-hidden');
}

async function captureReadOnly(app) {
  await app.pressButton(/^(Paper Garden|종이 정원)/);
  await app.getText(app.t('pos.readOnly')).waitFor();
  await app.captureScreen('grid');
}

module.exports = [
  { name: 'pos-sale', query: { scenario: 'demo' }, run: captureSale },
  { name: 'pos-cart', query: { scenario: 'demo' }, run: captureCart },
  { name: 'pos-extreme', query: { scenario: 'extreme' }, run: captureExtreme },
  { name: 'pos-transfer', query: { scenario: 'usual' }, run: captureTransferSetup },
  { name: 'pos-empty', query: { scenario: 'blank' }, run: captureEmpty },
  { name: 'pos-read-only', query: { scenario: 'twoBooths' }, run: captureReadOnly },
];
