function describeErrorScene(name, databaseError) {
  return { name, query: { databaseError }, run: (app) => app.capture('screen') };
}

module.exports = [
  {
    name: 'recovery-damaged',
    query: { databaseError: 'database_damaged' },
    async run(app) {
      await app.capture('screen');
      await app.pressButton(app.t('recovery.startNew.action'));
      await app.capture('confirm');
    },
  },
  describeErrorScene('recovery-too-new', 'database_too_new'),
  describeErrorScene('recovery-storage-full', 'storage_full'),
  describeErrorScene('recovery-unknown', 'unknown'),
];
