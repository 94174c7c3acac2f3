import * as fc from 'fast-check';

import { openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { moveProduct } from './productOrder';
import { listProducts } from './products';

const PRODUCTS = [
  { name: 'A', position: 0 },
  { name: 'B', position: 1 },
  { name: 'Deleted', position: 2, deletedAt: 1 },
  { name: 'C', position: 5 },
  { name: 'D', position: 6 },
];

async function openGrid() {
  const database = await openTestDatabase();
  const { boothId, products } = await seedBooth(database, { products: PRODUCTS });
  return {
    moveByName(name, toIndex) {
      const productId = products.find((product) => product.name === name).id;
      return database.runMutation(moveProduct, { boothId, productId, toIndex });
    },
    listNames: async () => (await database.runQuery(listProducts, { boothId })).map((product) => product.name),
  };
}

test.each([
  { name: 'D', toIndex: 0, expectedNames: ['D', 'A', 'B', 'C'] },
  { name: 'A', toIndex: 2, expectedNames: ['B', 'C', 'A', 'D'] },
  { name: 'B', toIndex: 1, expectedNames: ['A', 'B', 'C', 'D'] },
])('moves $name to index $toIndex', async ({ name, toIndex, expectedNames }) => {
  const { moveByName, listNames } = await openGrid();

  await moveByName(name, toIndex);

  expect(await listNames()).toEqual(expectedNames);
});

test.each([-1, 4])('rejects index %d of a grid of 4', async (toIndex) => {
  const { moveByName } = await openGrid();

  await expect(moveByName('B', toIndex)).rejects.toThrow(RangeError);
});

test('rejects a deleted product', async () => {
  const { moveByName } = await openGrid();

  await expect(moveByName('Deleted', 0)).rejects.toMatchObject({ code: 'product_missing' });
});

test('orders like an array after any sequence of moves', async () => {
  const arbitraryMoves = fc.array(fc.tuple(fc.constantFrom('A', 'B', 'C', 'D'), fc.nat(3)), { minLength: 5 });

  await fc.assert(
    fc.asyncProperty(arbitraryMoves, async (moves) => {
      const { moveByName, listNames } = await openGrid();
      let expectedNames = ['A', 'B', 'C', 'D'];
      for (const [name, toIndex] of moves) {
        await moveByName(name, toIndex);
        expectedNames = expectedNames.filter((otherName) => otherName !== name).toSpliced(toIndex, 0, name);
      }
      expect(await listNames()).toEqual(expectedNames);
    }),
    { seed: 2027, numRuns: 25 },
  );
});
