import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { advanceTime, flushUpdates, getButton, openTab, pressButton, pressElement } from '../support/interactions';
import { renderApp, renderBoothHub, restartApp } from '../support/renderApp';

const PRODUCTS = [
  { name: 'Sticker', price: 3_000 },
  { name: 'Stand', price: 12_000 },
];
const WEEKEND_SALES = ['2027-01-16T23:59', '2027-01-17T00:01', '2027-01-17T08:30'].map((seoulTime) => ({
  createdAt: Date.parse(`${seoulTime}:00+09:00`),
  lines: [{ productName: 'Sticker' }],
}));

function renderRecords(sales) {
  return renderBoothHub({ products: PRODUCTS, sales }, { tab: 'Records' });
}

async function reopenRecords(services) {
  await restartApp(services);
  await pressButton('Moonlight Cats');
  await openTab('Records');
}

function listSaleRows() {
  return screen.getAllByRole('button', { name: /[AP]M · / });
}

function listSaleRowNames() {
  return listSaleRows().map((row) => row.props.accessibilityLabel);
}

test('a booth without sales leads to the POS', async () => {
  await renderRecords([]);

  await pressButton('Start selling');

  expect(screen.getByRole('tab', { name: 'POS' })).toBeSelected();
});

test('lists sales newest first with their items, time, method, total and status', async () => {
  await renderRecords([
    { status: 'voided', lines: [{ productName: 'Stand' }] },
    { method: 'transfer', lines: [{ productName: 'Stand' }, { productName: 'Sticker', qty: 2 }] },
  ]);

  expect(listSaleRowNames()).toEqual([
    'Stand, Sticker ×2, 2:40 PM · Bank transfer, ₩18,000',
    'Stand, 2:40 PM · Cash, ₩12,000, Voided',
  ]);
});

test('shows a sale that was made after its last visit', async () => {
  await renderRecords([{ lines: [{ productName: 'Sticker' }] }]);
  await openTab('POS');
  await pressButton('Stand');
  await pressButton('Checkout');
  await pressButton('Confirm');

  await openTab('Records');

  expect(listSaleRowNames()).toEqual(['Stand, 2:41 PM · Cash, ₩12,000', 'Sticker, 2:40 PM · Cash, ₩3,000']);
});

test('in Seoul, sales at Saturday 23:59, Sunday 00:01 and Sunday 08:30 are one on Saturday and two on Sunday', async () => {
  await renderRecords(WEEKEND_SALES);

  expect(screen.UNSAFE_getByType(SectionList).findByType('RCTScrollView')).toHaveTextContent(
    /^Today · Sun, Jan 17.*2 sales · ₩6,000.*8:30 AM.*12:01 AM.*Sat, Jan 16.*1 sale · ₩3,000.*11:59 PM/,
  );
});

describe('the date filter', () => {
  test('shows only the sales of the selected day', async () => {
    await renderRecords(WEEKEND_SALES);

    await pressButton('Sat, Jan 16');

    expect(listSaleRowNames()).toEqual(['Sticker, 11:59 PM · Cash, ₩3,000']);
  });

  test('offers all days when the selected day has no sales', async () => {
    await renderRecords(WEEKEND_SALES.slice(0, 1));
    await pressButton('Today');

    await pressButton('Show all days');

    expect(listSaleRows()).toHaveLength(1);
  });

  test('is remembered after a restart on the same day', async () => {
    const { services } = await renderRecords(WEEKEND_SALES);
    await pressButton('Sat, Jan 16');

    await reopenRecords(services);

    expect(getButton('Sat, Jan 16')).toBeChecked();
  });

  test('is cleared after a restart on the next day', async () => {
    const { services } = await renderRecords(WEEKEND_SALES);
    await pressButton('Sat, Jan 16');

    jest.setSystemTime(new Date('2027-01-18T09:00:00+09:00'));
    await reopenRecords(services);

    expect(getButton('All days')).toBeChecked();
  });

  test('is cleared at midnight while the app is open', async () => {
    jest.setSystemTime(new Date('2027-01-17T23:59:30+09:00'));
    await renderRecords(WEEKEND_SALES);
    await pressButton('Today');

    await advanceTime(31_000);

    expect(getButton('All days')).toBeChecked();
  });

  test('does not apply to another booth', async () => {
    const booths = ['Booth A', 'Booth B'].map((name) => ({ name, products: PRODUCTS, sales: WEEKEND_SALES }));
    await renderApp({ booths, isPaid: true });
    await pressButton('Booth A');
    await openTab('Records');
    await pressButton('Sat, Jan 16');

    await pressButton('Back');
    await pressButton('Booth B');
    await openTab('Records');

    expect(getButton('All days')).toBeChecked();
  });
});

describe('paging', () => {
  const HUNDRED_SALES = Array.from({ length: 100 }, () => ({ lines: [{ productName: 'Sticker' }] }));

  // Without layout the list mounts only its first rows, so the loaded ones are counted in its data.
  function countLoadedSales() {
    return screen.UNSAFE_getByType(SectionList).props.sections.flatMap((section) => section.data).length;
  }

  function fireEndReached() {
    fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');
  }

  async function scrollToEnd() {
    fireEndReached();
    await flushUpdates();
  }

  test('opens with one page loaded and only the first rows mounted', async () => {
    await renderRecords(HUNDRED_SALES);

    expect(countLoadedSales()).toBe(40);
    expect(listSaleRows()).toHaveLength(11);
  });

  test('loads every sale by the last page', async () => {
    await renderRecords(HUNDRED_SALES);

    await scrollToEnd();
    await scrollToEnd();

    expect(countLoadedSales()).toBe(100);
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('appends a page once when the end is reached twice during its load', async () => {
    await renderRecords(HUNDRED_SALES);

    fireEndReached();
    await scrollToEnd();

    expect(countLoadedSales()).toBe(80);
  });

  test('does not read the earlier pages again for the next one', async () => {
    const { database, boothId } = await renderRecords(HUNDRED_SALES);
    await database.runMutation(
      (connection) => connection.runStatement(`UPDATE sale_lines SET name_snapshot = 'Reread'`),
      { boothId },
    );

    await scrollToEnd();

    expect(listSaleRowNames()[0]).toBe('Sticker, 2:40 PM · Cash, ₩3,000');
  });

  test('keeps the loaded pages after a void', async () => {
    await renderRecords(HUNDRED_SALES);
    await scrollToEnd();

    await pressElement(listSaleRows()[0]);
    await pressButton('Void');
    await pressButton('Void sale');

    expect(countLoadedSales()).toBe(80);
  });

  test('loads a failed page on Retry', async () => {
    const { services } = await renderRecords(HUNDRED_SALES);
    services.databaseFile.failStatement(/FROM sale_lines/, 'disk I/O error');
    await scrollToEnd();

    await pressButton('Retry');

    expect(countLoadedSales()).toBe(80);
  });
});

test('a day header of an earlier year names the year', async () => {
  await renderRecords([{ createdAt: Date.parse('2026-11-08T12:00:00+09:00'), lines: [{ productName: 'Sticker' }] }]);

  expect(screen.getByRole('heading', { name: 'Nov 8, 2026' })).toBeOnTheScreen();
});
