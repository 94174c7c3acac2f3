async function openRecords(app) {
  await app.openBooth();
  await app.openTab(app.t('tabs.Records'));
}

function waitForSales(app) {
  return app.getButton(/ · .*₩/).waitFor();
}

function openCompletedSale(app, method) {
  return app.pressButton(new RegExp(`×.* · ${app.t(`methods.${method}`)}, ₩[\\d,]+$`));
}

module.exports = [
  {
    name: 'records-demo',
    query: { scenario: 'demo' },
    async run(app) {
      await openRecords(app);
      await waitForSales(app);
      await app.captureScreen('list');
      await openCompletedSale(app, 'cash');
      await app.captureScreen('details');
      await app.pressButton(app.t('saleDetails.void'));
      await app.captureScreen('void');
      await app.pressButton(app.t('saleDetails.confirmVoid'));
      const voidedRow = app.getButton(new RegExp(`, ${app.t('records.voided')}$`));
      await voidedRow.waitFor();
      await app.captureScreen('voided');
      await voidedRow.click();
      await app.captureScreen('voided-details');

      await app.pressButton(app.t('common.done'));
      await openCompletedSale(app, 'transfer');
      await app.pressButton(app.t('saleDetails.editMethod'));
      await app.captureScreen('method');
    },
  },
  {
    name: 'records-archived',
    query: { scenario: 'demo' },
    async run(app) {
      await app.pressButton(app.t('archivedBooths.title'));
      await app.pressButton(/^(Paper Garden|종이 정원)/);
      await app.openTab(app.t('tabs.Records'));
      await openCompletedSale(app, 'transfer');
      await app.captureScreen('details');
      await app.pressButton(app.t('common.done'));
      await app.pressButton(app.t('common.today'));
      await app.captureScreen('empty-day');
    },
  },
  {
    name: 'records-blank',
    query: { scenario: 'blank' },
    async run(app) {
      await openRecords(app);
      await app.captureScreen('empty');
    },
  },
  {
    name: 'records-extreme',
    query: { scenario: 'extreme' },
    async run(app) {
      await openRecords(app);
      await waitForSales(app);
      await app.captureScreen('list');
      await openCompletedSale(app, 'transfer');
      await app.captureScreen('details');
      await app.pressButton(app.t('saleDetails.editMethod'));
      await app.captureScreen('method');
    },
  },
];
