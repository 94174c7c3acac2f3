const { expect, test } = require('./support/fixtures');

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

test('a scenario replaces the data of the previous one', async ({ app }) => {
  await app.launch({ scenario: 'demo' });
  await expect(app.getText('Moonlight Cats')).toBeVisible();

  await app.pressButton('Blank booth');

  await expect(app.getText('First Booth')).toBeVisible();
  await expect(app.getText('Moonlight Cats')).toBeHidden();
});

test('the language switches without leaving the screen', async ({ app }) => {
  await app.launch({ language: 'en' });
  await app.pressButton('Free');

  await app.pressButton('한국어');

  await expect(app.getText('현재 플랜: 무료')).toBeVisible();
});

test('a scenario loads in the chosen language', async ({ app }) => {
  await app.launch({ language: 'en' });
  await app.pressButton('한국어');

  await app.pressButton('Demo booth');

  await expect(app.getText('달빛 고양이')).toBeVisible();
});

test('a purchase in the fake store survives a reload', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Free');
  await app.pressButton('Buy');
  await expect(app.getText('Current plan: Pro')).toBeVisible();

  await page.reload();

  await expect(app.getButton('Pro plan')).toBeVisible();
  await expect(app.getButton('Subscribed')).toBeChecked();
});

test('ending the subscription makes the extra booth read-only', async ({ app }) => {
  await app.launch({ scenario: 'twoBooths', plan: 'paid' });
  await expect(app.getButton('Pro plan')).toBeVisible();

  await app.pressButton('Not subscribed');

  await expect(app.getText('Read-only')).toBeVisible();
});

test('six offline days show the warning', async ({ app }) => {
  await app.launch();

  await app.pressButton('For 6 days');

  await expect(app.getText(/^To keep Pro/)).toBeVisible();
});
