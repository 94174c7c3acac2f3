const TILE_NAMES = {
  stand: /^(Acrylic stand|아크릴 스탠드)/,
  catSticker: /^(Cat sticker|고양이 스티커)/,
  peachSticker: /^(Peach sticker|복숭아 스티커)/,
  soldOutZine: /^(Garden zine|정원 일러스트북)/,
};

async function pressButtons(app, names) {
  for (const name of names) await app.pressButton(name);
}

// A tablet shows the cart's lines beside the grid and has no cart bar.
async function showCartLines(app) {
  const cartBar = app.getButton(new RegExp(`, ${app.t('cart.title')}$`));
  if (await cartBar.isVisible()) await cartBar.click();
}

async function captureSale(app) {
  const { t } = app;
  await app.openBooth();
  await app.capture('1-ready');
  await pressButtons(app, [TILE_NAMES.stand, TILE_NAMES.catSticker, TILE_NAMES.catSticker]);
  await app.capture('2-cart');
  await app.pressButton(t('checkout.title'));
  await app.capture('3-exact');
  await app.pressButton('10,000');
  await app.capture('4-short');
  await app.pressButton(t('methods.transfer'));
  await app.capture('5-transfer');
  await app.pressButton(t('methods.card_external'));
  await app.capture('6-card');
  await pressButtons(app, [t('methods.cash'), t('checkout.exact'), '50,000']);
  await app.capture('7-change');
  await app.pressButton(t('checkout.confirm'));
  await app.getText(t('checkout.saved')).waitFor();
  await app.capture('8-saved');
}

async function captureCart(app) {
  const { t } = app;
  const { stand, catSticker, peachSticker, soldOutZine } = TILE_NAMES;
  await app.openBooth();
  await app.pressButton(soldOutZine);
  await app.capture('1-sold-out');
  await pressButtons(app, [t('pos.soldOut.confirm'), catSticker, catSticker, catSticker, peachSticker, peachSticker]);
  await pressButtons(app, [t('checkout.title'), t('discount.title'), '1,000']);
  await app.capture('2-discount');
  await app.pressButton(t('discount.apply'));
  await app.capture('3-discounted');
  await app.getButton(t('common.close')).click({ position: { x: 2, y: 2 } });
  await showCartLines(app);
  await app.capture('4-lines');
  await pressButtons(app, [t('heldCarts.hold'), stand]);
  await app.capture('5-held');
  await app.pressButton(`${t('heldCarts.button')} 1`);
  await app.capture('6-held-carts');
  await pressButtons(app, [t('heldCarts.resume'), t('pos.search')]);
  await app.fillField(t('pos.search'), app.language === 'ko' ? 'ㅅㅌ' : 'st');
  await app.capture('7-search');
  await app.fillField(t('pos.search'), 'poster');
  await app.capture('8-no-match');
}

async function captureExtreme(app) {
  const { t } = app;
  const tileNames = [0, 1, 1, 2, 3].map((index) => new RegExp(`^[^−+].*${index}, ₩10,000,000`));
  await app.openBooth();
  await pressButtons(app, tileNames);
  await showCartLines(app);
  await app.capture('1-lines');
  await pressButtons(app, [t('heldCarts.hold'), t('heldCarts.heldTitle'), ...tileNames]);
  await app.capture('2-grid');
  await app.pressButton(`${t('heldCarts.button')} 1`);
  await app.capture('3-held-carts');
  await pressButtons(app, [t('heldCarts.resume'), t('checkout.title')]);
  await app.capture('4-cash-limit');
  await app.pressButton(t('methods.transfer'));
  await app.capture('5-transfer');
  await pressButtons(app, [t('discount.title'), t('discount.free')]);
  await app.capture('6-discount');
}

async function captureUsualSize(app) {
  await app.openBooth();
  await pressButtons(app, ['Sticker 1', 'Postcard 2']);
  await app.capture('1-grid');
  await pressButtons(app, [app.t('checkout.title'), app.t('methods.transfer')]);
  await app.capture('2-no-account');
}

async function captureEmpty(app) {
  await app.openBooth();
  await app.capture('no-items');
}

async function captureReadOnly(app) {
  await app.pressButton(/^(Paper Garden|종이 정원)/);
  await app.capture('grid');
}

module.exports = [
  { name: 'pos-sale', query: { scenario: 'demo' }, run: captureSale },
  { name: 'pos-cart', query: { scenario: 'demo' }, run: captureCart },
  { name: 'pos-extreme', query: { scenario: 'extreme' }, run: captureExtreme },
  { name: 'pos-usual', query: { scenario: 'usual' }, run: captureUsualSize },
  { name: 'pos-empty', query: { scenario: 'blank' }, run: captureEmpty },
  { name: 'pos-read-only', query: { scenario: 'twoBooths' }, run: captureReadOnly },
];
