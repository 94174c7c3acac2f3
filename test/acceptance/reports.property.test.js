import { randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';

import { PAYMENT_METHODS } from '../../src/constants/paymentMethods';
import { deleteProduct, updateProduct } from '../../src/db/productEdits';
import { listProducts } from '../../src/db/products';
import { getRevenueTimeline } from '../../src/db/revenueTimeline';
import { correctPaymentMethod, voidSale } from '../../src/db/saleCorrections';
import { listSaleDays } from '../../src/db/saleDays';
import { insertSale } from '../../src/db/sales';
import { getSaleTotals } from '../../src/db/saleTotals';
import { getSettlementReport } from '../../src/db/settlementReport';
import { priceCart } from '../../src/domain/pricing';
import { sumBy } from '../../src/utils/collections';
import { buildBoothWorkbook } from '../support/exportWorkbook';
import { listTableRows, readWorkbook } from '../support/readWorkbook';
import { listRows, openTestDatabase, seedBooth, seedPaidPlan } from '../support/testDatabase';

const RUN_OPTIONS = { seed: 2027, numRuns: 20 };
const BOOTH = {
  members: [
    { id: 'mina', name: 'Mina', sharePercent: 29 },
    { id: 'jun', name: 'Jun', sharePercent: 71 },
  ],
  products: [
    { name: 'Sticker', price: 2_001, ownerName: 'Mina' },
    { name: 'Stand', price: 12_000, ownerName: 'Jun' },
    { name: 'Keyring', price: 7_777, ownerName: 'Jun' },
    { name: 'Zine', price: 9_003 },
    { name: 'Postcard', price: 1_500 },
    { name: 'Flyer', price: 0 },
  ],
};

const amountArbitrary = fc.nat(20_000);
const methodArbitrary = fc.constantFrom(...PAYMENT_METHODS);

// An action is `{ run, ...params }`. An index selects from whichever products or sales exist when it runs.
function describeAction(weight, run, params) {
  return { weight, arbitrary: fc.record({ run: fc.constant(run), ...params }) };
}

const actionsArbitrary = fc.array(
  fc.oneof(
    describeAction(12, sellProducts, {
      index: fc.nat(),
      qtys: fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 3 }),
      manualDiscount: fc.oneof(fc.constant(0), amountArbitrary),
      method: methodArbitrary,
      delayMinutes: fc.nat(400),
    }),
    describeAction(3, voidSaleAtIndex, { index: fc.nat() }),
    describeAction(1, correctMethodAtIndex, { index: fc.nat(), method: methodArbitrary }),
    describeAction(4, editProductAtIndex, {
      index: fc.nat(),
      price: amountArbitrary,
      ownerMemberId: fc.constantFrom('mina', 'jun', null),
      movesPastSales: fc.boolean(),
    }),
    describeAction(1, deleteProductAtIndex, { index: fc.nat() }),
  ),
  { maxLength: 60, size: 'max' },
);

function sellProducts({ write, products }, { index, qtys, manualDiscount, method, delayMinutes }) {
  jest.setSystemTime(Date.now() + delayMinutes * millisecondsInMinute);
  const cartProducts = products.slice(index % products.length).slice(0, qtys.length);
  const cartLines = cartProducts.map(({ id, price }, position) => ({
    productId: id,
    unitPrice: price,
    qty: qtys[position],
  }));
  const { lines, total } = priceCart({ lines: cartLines, manualDiscount });
  return write(insertSale, { saleId: randomUUID(), lines, method, received: total + 500 });
}

async function voidSaleAtIndex({ write, sales }, { index }) {
  if (sales.length > 0) await write(voidSale, { saleId: sales[index % sales.length].id });
}

async function correctMethodAtIndex({ write, sales }, { index, method }) {
  if (sales.length > 0) await write(correctPaymentMethod, { saleId: sales[index % sales.length].id, method });
}

function editProductAtIndex({ write, products }, { index, price, ownerMemberId, movesPastSales }) {
  const product = products[index % products.length];
  return write(updateProduct, { productId: product.id, fields: { ...product, price, ownerMemberId }, movesPastSales });
}

async function deleteProductAtIndex({ write, products }, { index }) {
  if (products.length > 1) await write(deleteProduct, { productId: products[index % products.length].id });
}

/** Calls `assertReports({ read, sheets, completedSales })` for each of many booths with a random history. */
function checkProperty(assertReports) {
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const database = await openTestDatabase();
    const { boothId } = await seedBooth(database, BOOTH);
    const read = (operation, params) => database.runQuery(operation, { boothId, ...params });
    const write = (operation, params) => database.runMutation(operation, { boothId, ...params });
    for (const { run, ...params } of actions) {
      await run({ write, products: await read(listProducts), sales: await listRows(database, 'sales') }, params);
    }

    await seedPaidPlan(database);
    const sheets = await readWorkbook(await buildBoothWorkbook(database, boothId));
    const completedSales = (await listRows(database, 'sales')).filter((sale) => sale.status === 'completed');
    await assertReports({ read, sheets, completedSales });
  });
  return fc.assert(property, RUN_OPTIONS);
}

/** Adds up `header` over the completed rows of the sales sheet whose cells equal `filter`, which is keyed by header. */
function sumSalesColumn(sheets, header, filter = {}) {
  const [headers, ...rows] = sheets.Sales;
  const conditions = Object.entries({ Status: 'completed', ...filter });
  const matchingRows = rows.filter((row) => conditions.every(([key, value]) => row[headers.indexOf(key)] === value));
  return sumBy(matchingRows, (row) => row[headers.indexOf(header)]);
}

const sumRevenue = (totals) => sumBy(totals, (total) => total.revenue);
const getLastRevenue = (timeline) => timeline.points.at(-1)?.revenue ?? 0;

test('every report adds up to the total of the completed sales', () =>
  checkProperty(async ({ read, sheets, completedSales }) => {
    const expectedRevenue = sumBy(completedSales, (sale) => sale.total);
    const { productTotals, methodTotals } = await read(getSaleTotals);
    const { settlement } = await read(getSettlementReport);

    expect(sumRevenue(productTotals)).toBe(expectedRevenue);
    expect(sumRevenue(methodTotals)).toBe(expectedRevenue);
    expect(getLastRevenue(await read(getRevenueTimeline))).toBe(expectedRevenue);
    expect(sumBy(settlement.memberShares, (share) => share.total) + settlement.undistributed).toBe(expectedRevenue);
    expect(sumSalesColumn(sheets, 'Line total')).toBe(expectedRevenue);
    expect(sumBy(listTableRows(sheets['Item totals'], 'Item'), (row) => row[2])).toBe(expectedRevenue);
    expect(sumBy(listTableRows(sheets.Settlement, 'Member'), (row) => row[4])).toBe(expectedRevenue);
  }));

test('each item has the same figures in its row, its graph, the sales sheet and the item sheet', () =>
  checkProperty(async ({ read, sheets }) => {
    for (const { id, name, qty, revenue } of (await read(getSaleTotals)).productTotals) {
      expect(getLastRevenue(await read(getRevenueTimeline, { productId: id }))).toBe(revenue);
      expect(sumSalesColumn(sheets, 'Line total', { Item: name })).toBe(revenue);
      expect(sumSalesColumn(sheets, 'Qty', { Item: name })).toBe(qty);
      expect(sheets['Item totals'].map((row) => row.slice(0, 3))).toContainEqual([name, qty, revenue]);
    }
  }));

test('each payment method has the same total in Stats and on the sales sheet', () =>
  checkProperty(async ({ read, sheets }) => {
    const { methodTotals } = await read(getSaleTotals);

    expect(methodTotals.map((total) => total.revenue)).toEqual(
      ['Cash', 'Bank transfer', 'Card elsewhere'].map((label) =>
        sumSalesColumn(sheets, 'Line total', { Method: label }),
      ),
    );
  }));

test('each member has the same own revenue on the settlement sheet and the sales sheet', () =>
  checkProperty(({ sheets }) => {
    for (const { name } of BOOTH.members) {
      expect(sheets.Settlement.find((row) => row[0] === name)[2]).toBe(
        sumSalesColumn(sheets, 'Line total', { Owner: name }),
      );
    }
  }));

test('each day has the same revenue in Records, its item totals, its method totals and its graph', () =>
  checkProperty(async ({ read }) => {
    for (const { day, revenue } of await read(listSaleDays)) {
      const { productTotals, methodTotals } = await read(getSaleTotals, { day });

      expect(sumRevenue(productTotals)).toBe(revenue);
      expect(sumRevenue(methodTotals)).toBe(revenue);
      expect(getLastRevenue(await read(getRevenueTimeline, { day }))).toBe(revenue);
    }
  }));
