const { buildProductRows, buildWorkbook } = require('../../../test/support/buildWorkbook');
const { buildFilePayload } = require('../../support/buildFilePayload');

const ROWS = {
  en: [
    ['Winter fair goods'],
    ['Name', 'Price', 'Stock', 'Owner', 'Category', 'Notes'],
    ['Moon keyring', 7_000, 20, 'Mina', 'Acrylic'],
    ['Rabbit sticker', 3_000, 80, 'Hana', 'Stickers'],
    ['Mini calendar', 'ask me', 10],
    ['Postcard', 2_000],
    ['Art book', 18_000, 30, 'Sora', 'Paper'],
  ],
  ko: [
    ['겨울 페어 굿즈'],
    ['상품명', '가격', '재고', '작가', '분류', '비고'],
    ['달 키링', 7_000, 20, '미나', '아크릴'],
    ['토끼 스티커', 3_000, 80, '하나', '스티커'],
    ['미니 달력', '미정', 10],
    ['밤하늘 엽서', 2_000],
    ['아트북', 18_000, 30, '소라', '지류'],
  ],
};

async function openImport({ openBooth, openTab, pressButton, t }) {
  await openBooth();
  await openTab(t('tabs.Setup'));
  await pressButton(t('setup.import'));
}

module.exports = [
  {
    name: 'import',
    query: { scenario: 'demo' },
    async run(app) {
      const { captureScreen, fillField, getButton, language, pressButton, t } = app;
      const rows = ROWS[language];
      await openImport(app);
      await captureScreen('1-source');
      await app.chooseFile(t('productImport.chooseFile'), buildFilePayload('goods.csv', Buffer.from('name,price')));
      await captureScreen('2-not-workbook');

      const bytes = await buildWorkbook(rows, ({ workbook }) =>
        workbook.addWorksheet('2026').addRows(buildProductRows(2_000)),
      );
      await app.chooseFile(t('productImport.chooseFile'), buildFilePayload('goods.xlsx', bytes));
      await getButton(rows[3][3]).waitFor();
      await captureScreen('3-preview');
      await pressButton(rows[3][3]);
      await captureScreen('4-owner');
      await pressButton(t('productImport.addMember'));
      await getButton(rows.at(-1)[0]).scrollIntoViewIfNeeded();
      await captureScreen('5-rows');
      await pressButton('2026');
      await captureScreen('6-limit');

      await pressButton(t('productImport.changeSource'));
      await pressButton(t('productImport.modes.paste'));
      await fillField(t('productImport.pastedRows'), `${rows[2][0]},7,000`);
      await captureScreen('7-paste');
      await pressButton(t('productImport.preview'));
      await captureScreen('8-header-required');
    },
  },
  {
    name: 'import-extreme',
    query: { scenario: 'extreme' },
    async run(app) {
      const createText = (length) => `${ROWS[app.language][0][0]} `.repeat(20).slice(0, length);
      const bytes = await buildWorkbook([
        [createText(40), 10_000_000, 99_999, createText(60), createText(20)],
        [createText(30), createText(90)],
      ]);
      await openImport(app);
      await app.chooseFile(app.t('productImport.chooseFile'), buildFilePayload(`${createText(80)}.xlsx`, bytes));
      await app.page.getByRole('checkbox').scrollIntoViewIfNeeded();
      await app.captureScreen('preview');
    },
  },
];
