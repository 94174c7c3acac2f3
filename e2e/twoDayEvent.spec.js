const { readFile } = require('node:fs/promises');

const { buildWorkbook } = require('../test/support/buildWorkbook');
const { readWorkbook } = require('../test/support/readWorkbook');
const { createAppDriver } = require('./support/appDriver');
const { buildFilePayload } = require('./support/buildFilePayload');
const { expect, test } = require('./support/fixtures');

const SATURDAY_MORNING = new Date('2027-03-06T09:00:00+09:00');
const SUNDAY_MORNING = new Date('2027-03-07T08:30:00+09:00');
const IMPORTED_ROWS = [
  ['Name', 'Price', 'Stock', 'Owner', 'Category'],
  ['Cat sticker', 3_000, 50, 'Mina', 'Stickers'],
  ['Peach sticker', '3,000원', 50, 'Jun', 'Stickers'],
  ['Zine', 9_000, 2, 'Sora'],
  ['Tote', 15_000],
];

async function expectTexts(app, texts) {
  for (const text of texts) await expect(app.getText(text)).toBeVisible();
}

async function expectButtons(app, names) {
  for (const name of names) await expect(app.getButton(name)).toBeVisible();
}

async function pickDay(app, label, day) {
  await app.pressButton(label);
  await app.page.getByRole('dialog', { name: label }).getByLabel('Date', { exact: true }).fill(day);
  await app.pressButton('Done');
}

/** Presses `buttonName` and waits for its sheet to close, which it does only after a successful save. */
async function submitSheet(app, buttonName) {
  await app.pressButton(buttonName);
  await expect(app.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

async function openSettlement(app) {
  await app.openTab('Stats');
  await app.pressButton('Settlement');
}

async function typePickupCode(app, code) {
  await app.openTab('Pickups');
  await app.pressButtons(['Photograph QR', 'Type a code']);
  await app.fillField('Pickup code', code);
  await app.pressButton('Save');
}

async function addExpense(app, { label, amount, payerName }) {
  await app.pressButtons(['Add expense', new RegExp(`^${label}$`)]);
  await app.fillField('Amount', amount);
  await app.pressButton(payerName);
  await submitSheet(app, 'Save');
}

function chooseHolder(app, methodName, memberName) {
  return app.page.getByRole('radiogroup', { name: methodName }).getByRole('radio', { name: memberName }).click();
}

async function downloadFile(app, buttonName) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(buttonName)]);
  return buildFilePayload(download.suggestedFilename(), await readFile(await download.path()));
}

async function expectPayouts(app) {
  await expect(app.page.getByLabel('Mina pays Sora ₩29,165')).toBeVisible();
  await expect(app.page.getByLabel('Jun pays Sora ₩13,168')).toBeVisible();
}

test('a two-day event adds up, from an empty install to a restore', async ({ app, page, browser }) => {
  test.slow();
  await page.clock.install({ time: SATURDAY_MORNING });

  await test.step('create a booth whose three members split equally', async () => {
    await app.launch();
    await expectTexts(app, ['No booths yet']);
    await app.pressButton('Create');
    await app.fillField('Booth name', 'Paper Garden');
    await app.fillField('Event name', 'Zine Market');
    await pickDay(app, 'Start date', '2027-03-06');
    await pickDay(app, 'End date', '2027-03-07');
    for (const [index, name] of ['Mina', 'Jun', 'Sora'].entries()) {
      await app.pressButton('Add member');
      await app.fillField(`Name of member ${index + 1}`, name);
    }
    await app.pressButtons(['Split equally', 'Save']);
    await expect(app.getButton('Paper Garden')).toContainText('Day 1');
  });

  await test.step('add one item and import four', async () => {
    await app.pressButtons(['Paper Garden', 'Add item']);
    await app.fillField('Name', 'Acrylic stand');
    await app.fillField('Price', '12,000');
    await app.fillField('Starting stock', '10');
    await app.pressButtons(['Mina', /^Save$/]);
    await app.openTab('Setup');
    await app.pressButton('Import');
    await app.chooseFile('Choose file', buildFilePayload('goods.xlsx', await buildWorkbook(IMPORTED_ROWS)));
    await app.pressButton('Add 4 items');
    await expectButtons(app, ['Acrylic stand, ₩12,000, 10 left', 'Peach sticker, ₩3,000, 50 left', 'Tote, ₩15,000']);
  });

  await test.step('price any 3 stickers at 7,500', async () => {
    await app.openTab('Setup');
    await app.pressButtons(['Set prices', 'Add set price', 'Choose items', 'Stickers', 'Select all', 'Done']);
    await app.fillField('Quantity 1', '3');
    await app.fillField('Set price 1', '7500');
    await app.pressButton('Save');
    await expectTexts(app, ['3 for ₩7,500']);
    await app.pressButton('Back');
  });

  await test.step('Saturday: set a float of 100,000', async () => {
    await openSettlement(app);
    await app.pressButtons(['Cash count', 'Set float', '₩100,000', 'Save']);
    await app.pressButton('Back');
  });

  await test.step('sell a stand and a sticker set for 19,500 in cash', async () => {
    await app.openTab('POS');
    await app.pressButtons(['Acrylic stand', 'Cat sticker', 'Cat sticker', 'Peach sticker', 'Checkout', '50,000']);
    await expectTexts(app, ['₩19,500', '₩30,500']);
    await submitSheet(app, 'Confirm');
  });

  await test.step('hold a tote, sell a zine by card, then take the tote’s transfer', async () => {
    await app.pressButtons(['Tote', 'Checkout', 'Bank transfer', 'Hold']);
    await app.pressButtons(['Zine', 'Checkout', 'Card elsewhere']);
    await submitSheet(app, 'Confirm');
    await app.pressButtons(['Held 1', 'Resume']);
    await expectButtons(app, ['1 item · 1 pc, ₩15,000']);
    await app.pressButtons(['Checkout', 'Bank transfer']);
    await submitSheet(app, 'Confirm');
  });

  await test.step('undo a wrong item and sell a 3,000 sticker instead', async () => {
    await app.pressButtons(['Acrylic stand', 'Checkout']);
    await submitSheet(app, 'Confirm');
    await app.pressButtons(['Undo', '− Remove one Acrylic stand', 'Peach sticker', 'Checkout']);
    await submitSheet(app, 'Confirm');
    await expectButtons(app, ['Acrylic stand, ₩12,000, 9 left']);
    await expectTexts(app, ['₩46,500']);
  });

  await test.step('keep a typed pickup pending', async () => {
    await typePickupCode(app, 'A-1024');
    await app.pressButton('Keep pending');
    await expectButtons(app, ['Pending 1']);
  });

  await test.step('count 122,500, which matches', async () => {
    await openSettlement(app);
    await app.pressButtons(['Cash count', 'Count cash']);
    await app.fillField('Cash in the box', '122500');
    await submitSheet(app, 'Save');
    await expectTexts(app, ['Counted ₩122,500', 'Matches']);
    await app.pressButton('Back');
  });

  await test.step('Sunday: restart with a zine left in the cart', async () => {
    await app.openTab('POS');
    await app.pressButtons(['Zine', 'Back']);
    await expect(app.getButton('Paper Garden')).toContainText('₩46,500');
    await page.clock.setSystemTime(SUNDAY_MORNING);
    await app.launch();
    await expect(app.getButton('Paper Garden')).toContainText('Day 2');
    await expect(app.getButton('Paper Garden')).toContainText('₩0');
    await app.pressButton('Paper Garden');
    await expectButtons(app, ['1 item · 1 pc, ₩9,000']);
  });

  await test.step('add a tote and take 4,000 off a transfer of 24,000', async () => {
    await app.pressButtons(['Tote', 'Checkout', 'Discount', '4', '000', 'Apply', 'Bank transfer']);
    await expectTexts(app, ['₩20,000']);
    await submitSheet(app, 'Confirm');
  });

  await test.step('sell four stickers for 10,500 in cash', async () => {
    await app.pressButtons([...Array(4).fill('Peach sticker'), 'Checkout', '10,000']);
    await expectTexts(app, ['short by 500']);
    await app.pressButton('5,000');
    await expectTexts(app, ['₩4,500']);
    await submitSheet(app, 'Confirm');
  });

  await test.step('sell a sold-out zine, then void it in Records', async () => {
    await app.pressButtons(['Zine, ₩9,000, Sold out', 'Sell anyway', 'Checkout']);
    await submitSheet(app, 'Confirm');
    await expectTexts(app, ['₩39,500']);
    await app.openTab('Records');
    await app.pressButtons([/^Zine.*Cash/, 'Void', 'Void sale']);
    await expectTexts(app, ['2 sales · ₩30,500', '4 sales · ₩46,500']);
  });

  await test.step('hand over Saturday’s pickup when its code is typed again', async () => {
    await typePickupCode(app, 'A-1024');
    await expectTexts(app, ['Already scanned']);
    await app.pressButtons(['Open record', 'Hand over']);
    await expectButtons(app, ['All 1', 'Handed over 1']);
  });

  await test.step('review 77,000 of revenue by item', async () => {
    await app.openTab('Stats');
    await expectTexts(app, ['₩77,000']);
    await expectButtons(app, [
      'Tote, 2 sold, ₩27,500',
      'Zine, 2 sold, ₩16,500',
      'Peach sticker, 6 sold, ₩16,000',
      'Acrylic stand, 1 sold, ₩12,000',
      'Cat sticker, 2 sold, ₩5,000',
    ]);
  });

  await test.step('count 132,000 against an expected 133,000', async () => {
    await app.pressButtons(['Settlement', 'Cash count', 'Set float', 'Last count ₩122,500', 'Save', 'Count cash']);
    await app.fillField('Cash in the box', '132000');
    await submitSheet(app, 'Save');
    await expectTexts(app, ['Counted ₩132,000', '₩133,000', 'short by 1,000']);
    await app.pressButton('Back');
  });

  await test.step('record 40,000 of expenses', async () => {
    await app.pressButton('Expenses');
    await addExpense(app, { label: 'Booth fee', amount: '30000', payerName: 'Sora' });
    await addExpense(app, { label: 'Meals', amount: '10000', payerName: 'Jun' });
    await expectTexts(app, ['₩37,000']);
    await app.pressButton('Back');
  });

  await test.step('split the pool of 27,500 into 9,166 each', async () => {
    await expectButtons(app, [
      'Mina, 1/3, ₩26,166, Own ₩17,000 + pool ₩9,166',
      'Jun, 1/3, ₩25,166, Own ₩16,000 + pool ₩9,166',
      'Sora, 1/3, ₩25,666, Own ₩16,500 + pool ₩9,166',
      /^Shared pool.*₩27,500.*Undistributed ₩2$/,
    ]);
  });

  await test.step('name the holders of the money and see who pays whom', async () => {
    await chooseHolder(app, 'Cash', 'Mina');
    await chooseHolder(app, 'Bank transfer', 'Jun');
    await chooseHolder(app, 'Card elsewhere', 'Mina');
    await expectPayouts(app);
  });

  await test.step('export the same figures', async () => {
    await app.openTab('Records');
    const workbookFile = await downloadFile(app, 'Export');
    const sheets = await readWorkbook(workbookFile.buffer);
    expect(workbookFile.name).toBe('Paper Garden_2027-03-07.xlsx');
    expect(sheets['Item totals'].at(-1).slice(0, 3)).toEqual(['Total', 13, 77_000]);
    expect(sheets.Settlement.slice(-2).map((row) => row.slice(0, 3))).toEqual([
      ['Mina', 'Sora', 29_165],
      ['Jun', 'Sora', 13_168],
    ]);
  });

  const backupFile = await test.step('make a backup', async () => {
    await app.pressButtons(['Back', 'Settings']);
    return downloadFile(app, 'Back up');
  });

  await test.step('restore it on a fresh profile', async () => {
    const freshApp = createAppDriver(await browser.newPage());
    await freshApp.page.clock.install({ time: SUNDAY_MORNING });
    await freshApp.launch();
    await freshApp.pressButton('Restore a backup');
    await freshApp.chooseFile('Choose file', backupFile);
    await freshApp.pressButton('Restore 1 booth');
    await expect(freshApp.getButton('Paper Garden')).toContainText('₩30,500');
    await freshApp.pressButton('Paper Garden');
    await expectButtons(freshApp, ['Peach sticker, ₩3,000, 44 left', 'Zine, ₩9,000, Sold out']);
    await freshApp.openTab('Pickups');
    await expectButtons(freshApp, ['Handed over 1']);
    await openSettlement(freshApp);
    await expectPayouts(freshApp);
    await freshApp.page.close();
  });
});
