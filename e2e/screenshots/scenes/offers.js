async function openOfferList({ getText, openBooth, openTab, pressButton, t }) {
  await openBooth();
  await openTab(t('tabs.Setup'));
  await pressButton(t('setup.setPrices'));
  await getText(t('offers.explanation')).waitFor();
}

async function fillTier({ fillField, t }, tierNumber, qty, price) {
  await fillField(`${t('offers.qty')} ${tierNumber}`, qty);
  await fillField(`${t('offers.price')} ${tierNumber}`, price);
}

module.exports = [
  {
    name: 'offers',
    query: { scenario: 'demo' },
    async run(app) {
      const { captureScreen, fillField, language, pressButton, t } = app;
      await openOfferList(app);
      await pressButton(t('offers.add'));
      await captureScreen('1-new');
      await pressButton(t('common.save'));
      await captureScreen('2-errors');
      await pressButton(t('offers.chooseProducts'));
      await captureScreen('3-picker');
      await fillField(t('offers.searchProducts'), 'zzz');
      await captureScreen('4-no-matches');
      await fillField(t('offers.searchProducts'), '');
      await pressButton(language === 'ko' ? '지류' : 'Paper');
      await pressButton(t('offers.selectAll'));
      await captureScreen('5-category');
      await pressButton(t('common.done'));
      await fillTier(app, 1, '3', '10000');
      await pressButton(t('offers.addTier'));
      await fillTier(app, 2, '5', '50000');
      await captureScreen('6-tiers');
      await pressButton(t('common.save'));
      await app.getText(t('offers.tierTerms', { qty: 3, price: 10_000 })).waitFor();
      await captureScreen('7-list');
    },
  },
  {
    name: 'offers-extreme',
    query: { scenario: 'extreme' },
    async run(app) {
      const { captureScreen, pressButton, t } = app;
      await openOfferList(app);
      await captureScreen('1-list');
      await pressButton(/₩10,000,000/);
      await captureScreen('2-bundle');
      await pressButton(t('common.itemCount', { count: 2 }));
      await captureScreen('3-picker');
      await pressButton(t('common.done'));
      await pressButton(t('offers.delete'));
      await captureScreen('4-delete');
      await pressButton(t('common.delete'));
      await app.getText(t('offers.emptyTitle')).waitFor();
      await captureScreen('5-empty');
    },
  },
  {
    name: 'offers-read-only',
    query: { scenario: 'twoBooths', plan: 'free' },
    async run(app) {
      await openOfferList({ ...app, openBooth: () => app.pressButton(/^(Paper Garden|종이 정원)/) });
      await app.captureScreen('1-list');
      await app.pressButton(/₩12,000/);
      await app.captureScreen('2-editor');
    },
  },
];
