import { listRows, openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { deleteProduct, updateProduct } from './productEdits';

const STICKER_SALE = { lines: [{ productName: 'Sticker' }] };
const MULTI_BUY = { kind: 'multi_buy', tiers: [{ qty: 3, price: 2_500 }] };

// Deletes the first product of the described booth.
async function seedAndDelete(description) {
  const database = await openTestDatabase();
  const { boothId, products } = await seedBooth(database, { products: [{ name: 'Sticker' }], ...description });
  await database.runMutation(deleteProduct, { boothId, productId: products[0].id });
  return database;
}

describe('deleteProduct', () => {
  test('removes a product that has no sales', async () => {
    const database = await seedAndDelete({});

    expect(await listRows(database, 'products')).toEqual([]);
  });

  test.each(['completed', 'voided'])('soft-deletes a product that has a %s sale', async (status) => {
    const database = await seedAndDelete({ sales: [{ ...STICKER_SALE, status }] });

    expect(await listRows(database, 'products')).toMatchObject([{ deletedAt: Date.parse('2027-01-17T14:41+09:00') }]);
  });

  test('clears the photo and the offer of a soft-deleted product', async () => {
    const database = await seedAndDelete({
      products: [{ name: 'Sticker', photoName: 'sticker.jpg' }, { name: 'Zine' }],
      offers: [{ ...MULTI_BUY, productNames: ['Sticker', 'Zine'] }],
      sales: [STICKER_SALE],
    });

    expect((await listRows(database, 'products'))[0]).toMatchObject({ photoName: null, offerId: null });
  });

  test('deletes a bundle that includes the product', async () => {
    const database = await seedAndDelete({
      products: [{ name: 'Sticker' }, { name: 'Zine' }, { name: 'Badge' }],
      offers: [{ kind: 'bundle', price: 2_500, productNames: ['Sticker', 'Zine', 'Badge'] }],
    });

    expect(await listRows(database, 'offers')).toEqual([]);
  });

  test('deletes a multi-buy with its last product', async () => {
    const database = await seedAndDelete({ offers: [{ ...MULTI_BUY, productNames: ['Sticker'] }] });

    expect(await listRows(database, 'offers')).toEqual([]);
  });

  test('keeps a multi-buy that has another product', async () => {
    const database = await seedAndDelete({
      products: [{ name: 'Sticker' }, { name: 'Zine' }],
      offers: [{ ...MULTI_BUY, productNames: ['Sticker', 'Zine'] }],
    });

    expect(await listRows(database, 'offers')).toHaveLength(1);
  });

  test('rejects a product of another booth', async () => {
    const database = await openTestDatabase();
    const { products } = await seedBooth(database, { archived: true, products: [{ name: 'Sticker' }] });
    const { boothId } = await seedBooth(database);

    const pendingDelete = database.runMutation(deleteProduct, { boothId, productId: products[0].id });

    await expect(pendingDelete).rejects.toMatchObject({ code: 'product_missing' });
  });
});

describe('updateProduct', () => {
  test('moves the past sales of that product only', async () => {
    const database = await openTestDatabase();
    const { boothId, members, products } = await seedBooth(database, {
      members: [{ name: 'Mina' }],
      products: [
        { name: 'Sticker', ownerName: 'Mina' },
        { name: 'Zine', ownerName: 'Mina' },
      ],
      sales: [{ lines: [{ productName: 'Sticker' }, { productName: 'Zine' }] }],
    });
    const fields = { ...products[0], ownerMemberId: null };

    await database.runMutation(updateProduct, { boothId, productId: products[0].id, fields, movesPastSales: true });

    expect(await listRows(database, 'sale_lines')).toMatchObject([
      { nameSnapshot: 'Sticker', ownerMemberIdSnapshot: null },
      { nameSnapshot: 'Zine', ownerMemberIdSnapshot: members[0].id },
    ]);
  });
});
