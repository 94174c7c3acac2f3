function describeErrorScene(name, databaseError) {
  return { name, query: { databaseError }, run: (app) => app.captureScreen('screen') };
}

module.exports = [
  {
    name: 'recovery-damaged',
    query: { databaseError: 'database_damaged' },
    async run(app) {
      await app.captureScreen('screen');
      await app.pressButton(app.t('recovery.startNew.action'));
      await app.captureScreen('confirm');
    },
  },
  describeErrorScene('recovery-too-new', 'database_too_new'),
  describeErrorScene('recovery-storage-full', 'storage_full'),
  describeErrorScene('recovery-unknown', 'unknown'),
];
