const { buildProductRows, buildWorkbook } = require('../test/support/buildWorkbook');
const { buildFilePayload } = require('./support/buildFilePayload');
const { expect, test } = require('./support/fixtures');

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'blank', language: 'en' });
  await app.openBooth();
  await app.openTab('Setup');
  await app.pressButton('Import');
});

test('150 items go from a workbook to the POS', async ({ app }) => {
  await app.chooseFile('Choose file', buildFilePayload('goods.xlsx', await buildWorkbook(buildProductRows(150))));
  await app.pressButton('Add 150 items');

  await expect(app.page.getByRole('tab', { name: 'POS', selected: true })).toBeVisible();
  await expect(app.getButton('Item 1, ₩1,000')).toBeVisible();
});

test('Hangul and emoji in a workbook reach the POS unchanged', async ({ app }) => {
  const bytes = await buildWorkbook([
    ['상품명', '가격'],
    ['고양이 스티커 🐱', '3,000원'],
  ]);

  await app.chooseFile('Choose file', buildFilePayload('굿즈 목록.xlsx', bytes));
  await app.pressButton('Add 1 item');

  await expect(app.getButton('고양이 스티커 🐱, ₩3,000')).toBeVisible();
});

test('a PDF named like a workbook is refused', async ({ app }) => {
  await app.chooseFile('Choose file', buildFilePayload('goods.xlsx', Buffer.from('%PDF-1.7')));

  await expect(app.page.getByRole('alert')).toContainText('This is not an Excel workbook.');
});
