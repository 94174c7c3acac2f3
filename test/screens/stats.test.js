import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getButton, openTab, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}+09:00`);
const SALES = [
  {
    createdAt: parseTime('16T10:30'),
    received: 50_000,
    lines: [{ productName: 'Sticker', qty: 2 }, { productName: 'Stand' }],
  },
  { createdAt: parseTime('16T15:00'), method: 'transfer', lines: [{ productName: 'Zine' }] },
  { createdAt: parseTime('17T10:10'), lines: [{ productName: 'Sticker' }] },
  { createdAt: parseTime('17T14:20'), method: 'transfer', lines: [{ productName: 'Zine' }] },
];
const BOOTH = {
  members: [{ name: 'Mina', sharePercent: 100 }],
  products: [
    { name: 'Sticker', price: 3_000, ownerName: 'Mina' },
    { name: 'Stand', price: 12_000, ownerName: 'Mina' },
    { name: 'Zine', price: 4_000 },
  ],
  sales: SALES,
};

function renderStats(overrides) {
  return renderBoothHub({ ...BOOTH, ...overrides }, { tab: 'Stats' });
}

function queryGraph() {
  return screen.queryByLabelText(/^Cumulative revenue graph/);
}

function listRowNames() {
  return screen.getAllByLabelText(/ sold, /).map((row) => row.props.accessibilityLabel);
}

describe('totals', () => {
  test('shows the revenue with the sale and unit counts', async () => {
    await renderStats();

    expect(screen.getByText('Revenue · 4 sales · 6 pcs')).toBeOnTheScreen();
    expect(screen.getByText('₩29,000')).toBeOnTheScreen();
  });

  test('shows the total of each payment method', async () => {
    await renderStats();

    const [cash, transfer, card] = screen.getAllByRole('listitem');
    expect(cash).toHaveTextContent(/^Cash₩21,000.*2 sales$/);
    expect(transfer).toHaveTextContent(/^Bank transfer₩8,000.*2 sales$/);
    expect(card).toHaveTextContent(/^Card elsewhere₩0.*0 sales$/);
  });

  test('lists the quantity and revenue of each item, best seller first', async () => {
    await renderStats();

    expect(listRowNames()).toEqual(['Stand, 1 sold, ₩12,000', 'Sticker, 3 sold, ₩9,000', 'Zine, 2 sold, ₩8,000']);
  });

  test('marks a deleted item', async () => {
    await renderStats({ products: [{ name: 'Zine', price: 4_000, deletedAt: 1 }], sales: [SALES[1]] });

    expect(listRowNames()).toEqual(['Zine, Deleted, 1 sold, ₩4,000']);
  });

  test('mounts one block of rows out of 1,000 items', async () => {
    const unsoldProducts = Array.from({ length: 997 }, (_element, index) => ({ name: `Item ${index}` }));

    await renderStats({ products: [...BOOTH.products, ...unsoldProducts] });

    expect(listRowNames()).toHaveLength(16);
  });

  test('leads to POS from a booth without sales', async () => {
    await renderStats({ sales: [] });

    await pressButton('Start selling');

    expect(screen.getByRole('tab', { name: 'POS' })).toBeSelected();
  });

  test('Retry loads them after a failed read', async () => {
    const { services } = await renderBoothHub(BOOTH);
    services.databaseFile.failStatement(/last_sale_at/, 'disk I/O error');
    await openTab('Stats');

    await pressButton('Retry');

    expect(screen.getByText('₩29,000')).toBeOnTheScreen();
  });
});

describe('the day filter', () => {
  test('limits the totals and the graph to the chosen day', async () => {
    await renderStats();

    await pressButton('All days');
    await pressButton('Today');

    expect(listRowNames()).toEqual(['Zine, 1 sold, ₩4,000', 'Sticker, 1 sold, ₩3,000', 'Stand, 0 sold, ₩0']);
    expect(queryGraph()).toHaveAccessibleName(/starts on Sun, Jan 17, 10:00 AM and reaches ₩7,000/);
  });

  test('offers all days when the chosen day has only voided sales', async () => {
    await renderStats({ sales: [SALES[0], { ...SALES[2], status: 'voided' }] });
    await pressButton('All days');
    await pressButton('Today');

    await pressButton('Show all days');

    expect(screen.getByText('Revenue · 1 sale · 3 pcs')).toBeOnTheScreen();
  });

  test('does not show the booth as empty while all days are loading', async () => {
    const { services } = await renderStats({ sales: [SALES[0], { ...SALES[2], status: 'voided' }] });
    await pressButton('All days');
    await pressButton('Today');
    services.databaseFile.interceptStatement(/last_sale_at/, () => new Promise(() => {}));

    await pressButton('Show all days');

    expect(screen.queryByText('No sales yet')).toBeNull();
  });
});

describe('the graph', () => {
  test('labels its axes with round amounts and local times', async () => {
    await renderStats();

    expect(queryGraph()).toHaveTextContent(['0', '10K', '20K', '30K', 'Sat 10 AM', 'Sun 10 AM', '2:20 PM'].join(''));
  });

  test('gives way to a message with one sale, while the rows stay', async () => {
    await renderStats({ sales: [SALES[0]] });

    expect(screen.getByText('The graph appears after the second sale.')).toBeOnTheScreen();
    expect(queryGraph()).toBeNull();
    expect(listRowNames()).toHaveLength(3);
  });

  test('plots a selected item alone', async () => {
    await renderStats();

    await pressButton('Sticker');

    expect(screen.getByText('Sticker · 3 pcs')).toBeOnTheScreen();
    expect(queryGraph()).toHaveAccessibleName(/reaches ₩9,000 on Sun, Jan 17, 10:10 AM/);
  });

  test('gives way to a message for an item that sold once', async () => {
    await renderStats();

    await pressButton('Stand');

    expect(screen.getByText('The graph appears after the second sale of this item.')).toBeOnTheScreen();
  });

  test('plots all items on a day that does not list the selected deleted item', async () => {
    await renderStats({ products: BOOTH.products.map((product) => ({ ...product, deletedAt: 1 })) });
    await pressButton('Stand');

    await pressButton('All days');
    await pressButton('Today');

    expect(queryGraph()).toHaveAccessibleName(/reaches ₩7,000/);
  });

  test.each(['Show all items', 'Sticker'])('plots all items again after a press on %s', async (buttonName) => {
    await renderStats();
    await pressButton('Sticker');

    await pressButton(buttonName);

    expect(queryGraph()).toHaveAccessibleName(/reaches ₩29,000/);
  });
});

describe('Sum selected', () => {
  beforeEach(async () => {
    await renderStats();
    await pressButton('Sum selected');
  });

  test.each([
    ['Select all', '3 items selected · 6 pcs₩29,000'],
    ['Mina', '2 items selected · 4 pcs₩21,000'],
    ['Shared', '1 item selected · 2 pcs₩8,000'],
  ])('one tap on %s checks those items', async (chipName, expectedText) => {
    await pressButton(chipName);

    expect(screen.getByRole('status')).toHaveTextContent(expectedText);
  });

  test('takes an unchecked item out of the sum', async () => {
    await pressButton('Select all');

    await pressButton('Stand');

    expect(screen.getByRole('status')).toHaveTextContent('2 items selected · 5 pcs₩17,000');
  });

  test('keeps the checked items when the day changes', async () => {
    await pressButton('Sticker');

    await pressButton('All days');
    await pressButton('Sat, Jan 16');

    expect(screen.getByRole('status')).toHaveTextContent('1 item selected · 2 pcs₩6,000');
  });

  test('Clear unchecks every item', async () => {
    await pressButton('Select all');

    await pressButton('Clear');

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
  });

  test('Done leaves the mode', async () => {
    await pressButton('Done');

    expect(getButton('Sum selected')).not.toBeChecked();
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  test('Android’s Back leaves Sum selected', async () => {
    await renderStats();
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Sum selected');
    const [, pressBack] = addBackListener.mock.lastCall;

    act(pressBack);

    expect(getButton('Sum selected')).not.toBeChecked();
  });
}
