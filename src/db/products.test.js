import { openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { insertProducts, listProducts } from './products';

const NEW_PRODUCT = { name: 'Poster', price: 8_000, initialStock: null, ownerMemberId: null, category: null };

async function openBooth(description) {
  const database = await openTestDatabase();
  const { boothId } = await seedBooth(database, description);
  return {
    appendProducts: (products) => database.runMutation(insertProducts, { boothId, products }),
    readProducts: () => database.runQuery(listProducts, { boothId }),
  };
}

function buildProducts(productCount, fields = {}) {
  return Array.from({ length: productCount }, () => ({ name: 'Sticker', ...fields }));
}

test('counts only completed sales as sold', async () => {
  const { readProducts } = await openBooth({
    products: [{ name: 'Sticker' }],
    sales: [
      { lines: [{ productName: 'Sticker', qty: 2 }] },
      { status: 'voided', lines: [{ productName: 'Sticker', qty: 5 }] },
    ],
  });

  expect(await readProducts()).toMatchObject([{ soldQty: 2 }]);
});

test('appends after the last position, past any gaps', async () => {
  const { appendProducts, readProducts } = await openBooth({ products: [{ name: 'Sticker', position: 7 }] });

  await appendProducts([NEW_PRODUCT, { ...NEW_PRODUCT, name: 'Zine' }]);

  expect(await readProducts()).toMatchObject([{ name: 'Sticker' }, { name: 'Poster' }, { name: 'Zine' }]);
});

test('gives each product without a color the next one of the palette', async () => {
  const { appendProducts, readProducts } = await openBooth({ products: [{ name: 'Sticker' }] });

  await appendProducts([NEW_PRODUCT, NEW_PRODUCT, { ...NEW_PRODUCT, color: '#64748B' }]);

  expect((await readProducts()).map((product) => product.color)).toEqual(['#EC4899', '#F97316', '#EAB308', '#64748B']);
});

test('inserts none of a list that would exceed 2,000 products', async () => {
  const { appendProducts, readProducts } = await openBooth({ products: buildProducts(1_999) });

  await expect(appendProducts([NEW_PRODUCT, NEW_PRODUCT])).rejects.toMatchObject({ code: 'product_limit' });

  expect(await readProducts()).toHaveLength(1_999);
});

test('does not count deleted products toward the limit', async () => {
  const { appendProducts, readProducts } = await openBooth({
    products: [...buildProducts(1_999), ...buildProducts(5, { deletedAt: 1 })],
  });

  await appendProducts([NEW_PRODUCT]);

  expect(await readProducts()).toHaveLength(2_000);
});
