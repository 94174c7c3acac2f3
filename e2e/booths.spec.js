const { expect, test } = require('./support/fixtures');

async function pickDay(app, label, day) {
  await app.pressButton(label);
  await app.page.getByRole('dialog', { name: label }).getByLabel('Date', { exact: true }).fill(day);
  await app.pressButton('Done');
}

async function addMember(app, number, name, sharePercent) {
  await app.pressButton('Add member');
  await app.fillField(`Name of member ${number}`, name);
  await app.fillField(`Share of member ${number}`, sharePercent);
}

test('a booth with members and dates is still there after a reload', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Create');
  await app.fillField('Booth name', 'Paper Garden');
  await app.fillField('Event name', 'Zine Market');
  await pickDay(app, 'Start date', '2020-03-07');
  await pickDay(app, 'End date', '2020-03-08');
  await addMember(app, 1, 'Mina', '60');
  await addMember(app, 2, 'Jun', '40');
  await app.pressButton('Save');
  await app.getButton('Paper Garden').waitFor();

  await page.reload();

  await expect(app.getButton('Paper Garden')).toContainText('Zine Market · Mar 7–8, 2020');
  await app.pressButton('More options for Paper Garden');
  await app.pressButton('Edit');
  await expect(page.getByLabel('Name of member 2')).toHaveValue('Jun');
  await expect(page.getByLabel('Share of member 2')).toHaveValue('40');
});
