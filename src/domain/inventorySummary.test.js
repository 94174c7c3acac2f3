import { summarizeInventory } from './inventorySummary';

function buildProduct(fields) {
  return { active: true, initialStock: null, soldQty: 0, ...fields };
}

test('counts products by state', () => {
  const products = [
    buildProduct({ active: false }),
    buildProduct({ initialStock: 6 }),
    buildProduct({ initialStock: 5 }),
    buildProduct({ initialStock: 5, soldQty: 5 }),
  ];

  expect(summarizeInventory(products)).toEqual({
    activeCount: 3,
    hiddenCount: 1,
    lowStockCount: 1,
    soldOutCount: 1,
    remainingQty: 11,
  });
});

test('does not subtract an oversold product from the remaining stock', () => {
  const products = [buildProduct({ initialStock: 10 }), buildProduct({ initialStock: 1, soldQty: 4 })];

  expect(summarizeInventory(products).remainingQty).toBe(10);
});

test('has no remaining quantity when no stock is tracked', () => {
  expect(summarizeInventory([buildProduct()]).remainingQty).toBeNull();
});
