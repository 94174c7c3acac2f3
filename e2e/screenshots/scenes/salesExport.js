async function pressExport(app) {
  await app.openBooth();
  await app.openTab(app.t('tabs.Records'));
  await app.pressButton(app.t('salesExport.action'));
}

// The preview's file stand-in writes a file by creating an object URL.
function failFileWrites() {
  URL.createObjectURL = () => {
    throw new Error('No space left on device');
  };
}

module.exports = [
  {
    name: 'export-demo',
    query: { scenario: 'demo' },
    async run(app) {
      await pressExport(app);
      await app.captureScreen('free-limit');
      await app.page.evaluate(failFileWrites);
      await app.pressButton(app.t('salesExport.freeLimit.confirm', { saleCount: 30 }));
      await app.getButton(app.t('common.retry')).waitFor();
      await app.captureScreen('retry');
    },
  },
  {
    name: 'export-blank',
    query: { scenario: 'blank' },
    async run(app) {
      await pressExport(app);
      await app.captureScreen('no-sales');
    },
  },
];
