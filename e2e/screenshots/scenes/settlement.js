async function openSettlement(app) {
  await app.openTab(app.t('tabs.Stats'));
  await app.pressButton(app.t('stats.segments.settlement'));
  await app.getButton(app.t('expenses.title')).waitFor();
}

async function closeSheet(app) {
  await app.getButton(app.t('common.close')).click({ position: { x: 4, y: 4 } });
  await app.page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
}

async function captureSheet(app, buttonName, captureName) {
  await app.pressButton(buttonName);
  await app.captureScreen(captureName);
  await closeSheet(app);
}

async function captureSettlementPanel(app) {
  const { t } = app;
  await app.openBooth();
  await openSettlement(app);
  await app.captureScreen('1-panel');
  await captureSheet(app, /\d%, /, '2-member');
  await captureSheet(app, t('settlement.pool'), '3-pool');
  await captureSheet(app, new RegExp(t('balances.pays')), '4-balance');
  await app.captureScreen('5-balances');
  await app.pressButton(t('common.edit'));
  await app.page.getByRole('listitem').last().scrollIntoViewIfNeeded();
  await app.captureScreen('6-holders');
  await app.pressButton(t('expenses.title'));
  await app.captureScreen('7-expenses');
  await app.pressButton(/₩/);
  await app.captureScreen('8-edit-expense');
}

async function captureLinkedScreens(app) {
  await openSettlement(app);
  await app.captureScreen('1-panel');
  await app.pressButton(app.t('expenses.title'));
  await app.captureScreen('2-expenses');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('cashCount.title'));
  await app.captureScreen('3-cash-count');
}

module.exports = [
  { name: 'settlement-demo', query: { scenario: 'demo' }, run: captureSettlementPanel },
  { name: 'settlement-extreme', query: { scenario: 'extreme' }, run: captureSettlementPanel },
  {
    name: 'settlement-forms',
    query: { scenario: 'demo' },
    async run(app) {
      const { t } = app;
      await app.openBooth();
      await openSettlement(app);
      await app.pressButton(t('cashCount.title'));
      await app.getButton(t('cashCount.countCash')).waitFor();
      await app.captureScreen('1-cash-days');
      await app.pressButton(t('cashCount.setFloat'));
      await app.pressButton('₩100,000');
      await app.captureScreen('2-float');
      await app.pressButton(t('common.save'));
      await app.pressButton(t('cashCount.countCash'));
      await app.captureScreen('3-total');
      await app.pressButton(t('cashCount.modes.denominations'));
      await app.fillField('₩50,000', '4');
      await app.fillField('₩10,000', '21');
      await app.fillField('₩500', '3');
      await app.captureScreen('4-denominations');
      await app.pressButton(t('common.save'));
      await app.page
        .getByRole('button', { name: t('cashCount.editCount') })
        .nth(1)
        .waitFor();
      await app.captureScreen('5-short');
      await app.pressButton(t('common.back'));
      await app.getButton(t('cashCount.title')).scrollIntoViewIfNeeded();
      await app.captureScreen('6-badge');
      await app.pressButton(t('expenses.title'));
      await app.pressButton(t('expenses.add'));
      await app.captureScreen('7-add-expense');
      await app.pressButton(t('common.save'));
      await app.captureScreen('8-expense-errors');
    },
  },
  {
    name: 'settlement-unsettled',
    query: { scenario: 'unsettled' },
    async run(app) {
      const { t } = app;
      await app.openBooth();
      await openSettlement(app);
      await app.page.getByRole('radiogroup', { name: t('methods.card_external') }).scrollIntoViewIfNeeded();
      await app.captureScreen('1-holder-question');
      await app.pressButton(t('expenses.title'));
      await app.captureScreen('2-no-expenses');
    },
  },
  {
    name: 'settlement-invalid-shares',
    query: { scenario: 'demo' },
    async run(app) {
      const { t } = app;
      await app.pressButton(new RegExp(t('boothMenu.open', { name: '.*' })));
      await app.pressButton(t('common.edit'));
      await app.fillField(t('boothMembers.shareLabel', { number: 1 }), '30');
      await app.pressButton(t('common.save'));
      await app.openBooth();
      await openSettlement(app);
      await app.captureScreen('panel');
    },
  },
  {
    name: 'settlement-usual',
    query: { scenario: 'usual' },
    async run(app) {
      await app.openBooth();
      await openSettlement(app);
      await app.captureScreen('1-panel');
      await captureSheet(app, 'Member 1', '2-member');
    },
  },
  {
    name: 'settlement-blank',
    query: { scenario: 'blank' },
    async run(app) {
      await app.openBooth();
      await captureLinkedScreens(app);
    },
  },
  {
    name: 'settlement-read-only',
    query: { scenario: 'twoBooths' },
    async run(app) {
      await app.pressButton(/^(Paper Garden|종이 정원)/);
      await captureLinkedScreens(app);
    },
  },
];
