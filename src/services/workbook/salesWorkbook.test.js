import { strFromU8, unzipSync } from 'fflate';

import { buildBoothWorkbook } from '../../../test/support/exportWorkbook';
import { listTableRows, readWorkbook } from '../../../test/support/readWorkbook';
import { openTestDatabase, seedBooth } from '../../../test/support/testDatabase';

const STICKER_SALE = { lines: [{ productName: 'Sticker' }] };
const BOOTH = {
  members: [
    { name: 'Mina', sharePercent: 50 },
    { name: 'Jun', sharePercent: 50 },
  ],
  products: [
    { name: 'Sticker', price: 3_000, ownerName: 'Mina', initialStock: 10 },
    { name: 'Zine', price: 15_001 },
  ],
  sales: [
    {
      id: 'sale-1',
      createdAt: Date.parse('2027-01-17T08:30:00+09:00'),
      method: 'transfer',
      lines: [{ productName: 'Sticker', qty: 2, discount: 1_000 }, { productName: 'Zine' }],
    },
    { ...STICKER_SALE, status: 'voided' },
  ],
  expenses: [{ label: 'Booth fee', amount: 4_000, payerName: 'Jun' }],
  holderNames: { transfer: 'Mina' },
};

async function exportBytes(overrides, languageCode) {
  const database = await openTestDatabase();
  const { boothId } = await seedBooth(database, { ...BOOTH, ...overrides });
  return buildBoothWorkbook(database, boothId, languageCode);
}

async function exportSheets(overrides, languageCode) {
  return readWorkbook(await exportBytes(overrides, languageCode));
}

function readXml(bytes, partName) {
  return strFromU8(unzipSync(bytes)[`xl/${partName}.xml`]);
}

describe('the sales sheet', () => {
  test('has the nine columns of the specification, then owner and discount', async () => {
    const { Sales: rows } = await exportSheets();

    expect(rows[0].join(', ')).toBe(
      'Booth, Date-time, Sale ID, Item, Unit price, Qty, Line total, Method, Status, Owner, Discount',
    );
  });

  test('writes a line with the amount that was paid for it', async () => {
    const { Sales: rows } = await exportSheets();

    expect(rows[1].slice(2)).toEqual([
      'sale-1',
      'Sticker',
      3_000,
      2,
      5_000,
      'Bank transfer',
      'completed',
      'Mina',
      1_000,
    ]);
  });

  test('keeps a voided sale with the status "voided"', async () => {
    const { Sales: rows } = await exportSheets();

    expect(rows.map((row) => row[8])).toEqual(['Status', 'completed', 'completed', 'voided']);
  });

  test('a sale at 08:30 in Asia/Seoul reads 08:30 on the same day', async () => {
    const { Sales: rows } = await exportSheets();

    expect(rows[1][1]).toEqual(new Date('2027-01-17T08:30:00Z'));
  });

  test('keeps the name and price of the time of sale', async () => {
    const lines = [{ productName: 'Sticker', nameSnapshot: 'Decal', unitPrice: 2_000 }];

    const { Sales: rows } = await exportSheets({ sales: [{ lines }] });

    expect(rows[1].slice(3, 5)).toEqual(['Decal', 2_000]);
  });

  test.each([
    ['=1+1', '=1+1'],
    ['@mina', '@mina'],
    ['007', '007'],
    ['_x0041_', '_x0041_'],
    ['_x0041_x0042_', '_x0041_x0042_'],
    ['<고양이> & 🐱', '<고양이> & 🐱'],
    ['Cat\uFFFF badge', 'Cat badge'],
  ])('writes the item name %j as the text %j', async (name, expectedText) => {
    const sheets = await exportSheets({ products: [{ name }], sales: [{ lines: [{ productName: name }] }] });

    expect([sheets.Sales[1][3], sheets['Item totals'][1][0]]).toEqual([expectedText, expectedText]);
  });
});

describe('the item sheet', () => {
  test('totals the completed sales of each item, with its remaining stock', async () => {
    const sheets = await exportSheets();

    expect(sheets['Item totals']).toEqual([
      ['Item', 'Qty', 'Revenue', 'Owner', 'Starting stock', 'Remaining stock', 'Note'],
      ['Zine', 1, 15_001, 'Shared', null, null, null],
      ['Sticker', 2, 5_000, 'Mina', 10, 8, null],
      [null, null, null, null, null, null, null],
      ['Total', 3, 20_001, null, null, null, null],
    ]);
  });

  test('marks a deleted item', async () => {
    const sheets = await exportSheets({ products: [{ name: 'Sticker', deletedAt: 1 }], sales: [STICKER_SALE] });

    expect(sheets['Item totals'][1].at(-1)).toBe('Deleted');
  });
});

describe('the settlement sheet', () => {
  test('lists the share of each member and the undistributed remainder', async () => {
    const { Settlement: rows } = await exportSheets();

    expect(listTableRows(rows, 'Member')).toEqual([
      ['Mina', 50, 5_000, 7_500, 12_500],
      ['Jun', 50, 0, 7_500, 7_500],
      ['Undistributed', null, null, 1, 1],
    ]);
  });

  test('lists the expenses', async () => {
    const { Settlement: rows } = await exportSheets();

    expect(listTableRows(rows, 'Expense')).toEqual([
      ['Booth fee', 'Jun', 4_000],
      ['Total', null, 4_000],
    ]);
  });

  test('shows the terms of each balance', async () => {
    const { Settlement: rows } = await exportSheets();

    expect(listTableRows(rows, 'Balances').slice(1, 3)).toEqual([
      ['Mina', 12_500, 20_001, 0, 2_000, 1, -9_500],
      ['Jun', 7_500, 0, 4_000, 2_000, 0, 9_500],
    ]);
  });

  test('lists who pays whom', async () => {
    const { Settlement: rows } = await exportSheets();

    expect(listTableRows(rows, 'From')).toEqual([['Mina', 'Jun', 9_500]]);
  });

  test.each([
    ['Choose who holds the money in Stats > Settlement to see who pays whom.', { holderNames: {} }],
    ['Shares must total 100% to work out who pays whom.', { members: [BOOTH.members[0], { name: 'Jun' }] }],
    ['Nobody owes anything.', { sales: [STICKER_SALE], expenses: [], holderNames: { cash: 'Mina' } }],
    ['The shared pool is split equally.', { isEqualSplit: true }],
    ['Shares total 50%, not 100%, so the shared pool is not split.', { members: [BOOTH.members[0], { name: 'Jun' }] }],
    [
      'This booth has no members, so nothing is split.',
      { members: [], products: [{ name: 'Sticker' }, { name: 'Zine' }], expenses: [], holderNames: {} },
    ],
  ])('explains: %s', async (expectedNote, overrides) => {
    const { Settlement: rows } = await exportSheets(overrides);

    expect(rows.map((row) => row[0])).toContain(expectedNote);
  });
});

describe('on the free plan with 31 sales', () => {
  const sales = Array(31).fill(STICKER_SALE);

  test('the name of the sales sheet states the limit', async () => {
    expect(Object.keys(await exportSheets({ sales }))).toEqual(['Sales (latest 30)', 'Item totals', 'Settlement']);
  });

  test('the item and settlement sheets cover every sale', async () => {
    const sheets = await exportSheets({ sales });

    expect([sheets['Item totals'][1][2], sheets.Settlement[1][4]]).toEqual([93_000, 93_000]);
  });
});

test('names the sheets in Korean', async () => {
  expect(Object.keys(await exportSheets({}, 'ko'))).toEqual(['판매 내역', '굿즈별 합계', '정산']);
});

test.each([
  ['sheet1', 'A1:K4'],
  ['sheet2', 'A1:G3'],
  ['sheet3', 'A1:E4'],
])('%s has a frozen header that filters %s', async (partName, expectedRange) => {
  const xml = readXml(await exportBytes(), `worksheets/${partName}`);

  expect(xml).toMatch(/<pane ySplit="1"[^>]* state="frozen"/);
  expect(xml).toContain(`<autoFilter ref="${expectedRange}"`);
});
