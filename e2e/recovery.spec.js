const { readFileSync } = require('node:fs');

const { expect, test } = require('./support/fixtures');

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'blank' });
  await app.launch({ databaseError: 'database_damaged' });
});

test('shares the database as a SQLite file', async ({ app, page }) => {
  const pendingDownload = page.waitForEvent('download');

  await app.pressButton('Share data file');

  const download = await pendingDownload;
  expect(readFileSync(await download.path(), 'latin1').slice(0, 15)).toBe('SQLite format 3');
});

test('starts with an empty database after a confirmation', async ({ app }) => {
  await app.pressButton('Start with new data');
  await app.pressButton('Start new');

  await expect(app.getText('No booths yet')).toBeVisible();
});
