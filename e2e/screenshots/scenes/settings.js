const { readFileSync } = require('node:fs');

module.exports = [
  {
    name: 'settings',
    query: { scenario: 'demo' },
    async run(app) {
      const { t, page, language } = app;
      await app.pressButton(t('settings.title'));
      await app.captureScreen('no-backup');

      const pendingDownload = page.waitForEvent('download');
      await app.pressButton(t('backup.action'));
      const download = await pendingDownload;
      const backupFile = {
        name: download.suggestedFilename(),
        mimeType: 'application/zip',
        buffer: readFileSync(await download.path()),
      };
      await app.captureScreen('backed-up');

      await app.pressButton(t('settings.restore'));
      await app.captureScreen('restore-start');
      await app.chooseFile(t('restore.chooseFile'), { ...backupFile, buffer: backupFile.buffer.subarray(0, 500) });
      await app.captureScreen('restore-damaged');
      await app.chooseFile(t('restore.chooseFile'), backupFile);
      await app.pressButton(t('restore.asCopy'));
      await app.captureScreen('restore-existing');

      await app.launch({ scenario: 'empty', language });
      await app.pressButton(t('settings.title'));
      await app.pressButton(t('settings.restore'));
      await app.chooseFile(t('restore.chooseFile'), backupFile);
      await app.captureScreen('restore-new');
      await app.pressButton(t('restore.confirm', { count: 2 }));
      await app.getText(t('restore.done', { count: 2 })).waitFor();
      await app.captureScreen('restore-done');
    },
  },
];
