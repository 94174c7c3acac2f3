import { getSettlementReport } from '../../src/db/settlementReport';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

const PRODUCTS = [
  { id: 'a', name: 'Cat sticker', price: 2_000, ownerName: 'Mina' },
  { id: 'b', name: 'Peach sticker', price: 2_000, ownerName: 'Jun' },
  { id: 'c', name: 'Frog sticker', price: 2_000, ownerName: 'Sora' },
];
const PRODUCT_NAMES = PRODUCTS.map((product) => product.name);
const BOOTH = {
  members: [{ name: 'Mina' }, { name: 'Jun' }, { name: 'Sora' }],
  products: PRODUCTS,
  offers: [{ name: 'Trio', kind: 'multi_buy', productNames: PRODUCT_NAMES, tiers: [{ qty: 3, price: 5_000 }] }],
};

async function sellOneOfEach() {
  for (const name of PRODUCT_NAMES) await pressButton(name);
  await pressButton('Checkout');
  await pressButton('Confirm');
}

async function changeSetPrice(price) {
  await openTab('Setup');
  await pressButton('Set prices');
  await pressButton('Trio');
  await fillField('Set price 1', price);
  await pressButton('Save');
  await pressButton('Back');
  await openTab('POS');
}

test('three owners at "3 for 5,000" settle as 1,667, 1,667 and 1,666', async () => {
  const { database, boothId } = await renderBoothHub(BOOTH);

  await sellOneOfEach();

  const { settlement } = await database.runQuery(getSettlementReport, { boothId });
  expect(settlement.memberShares.map((share) => share.total)).toEqual([1_667, 1_667, 1_666]);
});

test('editing an offer changes no past sale', async () => {
  const { database } = await renderBoothHub(BOOTH);
  await sellOneOfEach();

  await changeSetPrice('3000');

  expect(await listRows(database, 'sales')).toMatchObject([{ total: 5_000 }]);
  expect(await listRows(database, 'sale_lines')).toMatchObject([
    { discount: 333 },
    { discount: 333 },
    { discount: 334 },
  ]);
});

test('the next sale uses an edited offer', async () => {
  const { database } = await renderBoothHub(BOOTH);
  await changeSetPrice('3000');

  await sellOneOfEach();

  expect(await listRows(database, 'sales')).toMatchObject([{ total: 3_000 }]);
});
