import { screen } from '@testing-library/react-native';

import { insertSale } from '../../src/db/sales';
import { createDiskDatabaseFile } from '../support/diskDatabaseFile';
import { pressButton } from '../support/interactions';
import { renderBoothHub, restartApp } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

let databaseFile;
let app;
let storedRows;

/** Limits each open connection's file to `pageCount` pages. SQLite raises a lower limit to the current size. */
async function limitPageCount(pageCount) {
  for (const { value: pendingHandle } of databaseFile.open.mock.results) {
    await (await pendingHandle).execAsync(`PRAGMA max_page_count = ${pageCount}`);
  }
}

/** Saves the sale that the app is about to save, until the existing pages have no room for another. */
async function fillDisk() {
  const { database, services, boothId, products } = app;
  const lines = [{ productId: products[0].id, unitPrice: 3_000, qty: 1, discount: 0 }];
  const sale = { boothId, lines, method: 'cash', received: 3_000 };

  await limitPageCount(1);
  try {
    while (true) await database.runMutation(insertSale, { ...sale, saleId: services.createId() });
  } catch (error) {
    if (error.code !== 'storage_full') throw error;
  }
}

async function listSaleRows() {
  return { sales: await listRows(app.database, 'sales'), lines: await listRows(app.database, 'sale_lines') };
}

describe('a sale on a full disk', () => {
  beforeEach(async () => {
    databaseFile = createDiskDatabaseFile();
    app = await renderBoothHub({ products: [{ name: 'Sticker', price: 3_000 }] }, { services: { databaseFile } });
    await fillDisk();
    storedRows = await listSaleRows();

    await pressButton('Sticker');
    await pressButton('Checkout');
    await pressButton('Confirm');
  });

  afterEach(() => databaseFile.removeDirectory());

  test('says that nothing was saved, and why', () => {
    expect(screen.getByText(/Nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByText(/Your phone is out of storage/)).toBeOnTheScreen();
  });

  test('leaves the stored sales as they were', async () => {
    expect(await listSaleRows()).toEqual(storedRows);
  });

  test('is saved once when it is confirmed again with free space', async () => {
    await limitPageCount(1_000);

    await pressButton('Confirm');

    const { sales } = await listSaleRows();
    expect(sales.slice(storedRows.sales.length)).toMatchObject([{ total: 3_000, status: 'completed' }]);
  });

  test('is still in the cart after a restart', async () => {
    await restartApp(app.services);
    await pressButton('Moonlight Cats');

    await pressButton('Checkout');
    await pressButton('Confirm');

    expect(screen.getByText('Sale saved')).toBeOnTheScreen();
  });
});
