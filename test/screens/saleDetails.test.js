import { screen } from '@testing-library/react-native';

import { getButton, openTab, pressButton } from '../support/interactions';
import { renderApp, renderBoothHub } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

function describeBoothWithSale(sale) {
  return {
    members: [{ name: 'Mina' }],
    products: [{ name: 'Stand', price: 12_000, ownerName: 'Mina' }],
    sales: [{ method: 'cash', received: 50_000, lines: [{ productName: 'Stand' }], ...sale }],
  };
}

async function openSaleDetails(sale) {
  const app = await renderBoothHub(describeBoothWithSale(sale), { tab: 'Records' });
  await pressButton(/PM · /);
  return app;
}

function getDetailsSheet() {
  return screen.getByLabelText('Sale details');
}

function listCorrectionButtons() {
  return screen.queryAllByRole('button', { name: /^(Void|Edit payment method)$/ });
}

test('shows the total, the received amount and the change of a cash sale', async () => {
  await openSaleDetails();

  expect(getDetailsSheet()).toHaveTextContent(/Total₩12,000.*Received₩50,000Change₩38,000/);
});

test('shows a line with its name and price at the time of sale, its owner and its discount', async () => {
  await openSaleDetails({
    lines: [{ productName: 'Stand', nameSnapshot: 'Old stand', unitPrice: 10_000, qty: 2, discount: 1_500 }],
  });

  expect(getDetailsSheet()).toHaveTextContent(/Old stand₩20,000₩10,000 × 2 · MinaDiscount −₩1,500Total₩18,500/);
});

test('a sale of a read-only booth can be viewed but not changed', async () => {
  await renderApp({ booths: [{ ...describeBoothWithSale(), archived: true }] });
  await pressButton('Archived');
  await pressButton('Moonlight Cats');
  await openTab('Records');

  await pressButton('Stand');

  expect(getDetailsSheet()).toBeOnTheScreen();
  expect(listCorrectionButtons()).toEqual([]);
});

describe('Void', () => {
  test('keeps the row, struck through, and takes the sale out of the day total', async () => {
    await openSaleDetails();

    await pressButton('Void');
    await pressButton('Void sale');

    expect(screen.getByText('Stand')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText('Voided')).toBeOnTheScreen();
    expect(screen.getByText('0 sales · ₩0')).toBeOnTheScreen();
  });

  test('changes nothing unless it is confirmed', async () => {
    const { database } = await openSaleDetails();

    await pressButton('Void');
    await pressButton('Keep sale');

    expect(await listRows(database, 'sales')).toMatchObject([{ status: 'completed' }]);
  });

  test('can be tried again after a failed write', async () => {
    const { services } = await openSaleDetails();
    services.databaseFile.failStatement(/UPDATE sales/);

    await pressButton('Void');
    await pressButton('Void sale');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(getButton('Void')).toBeEnabled();
  });

  test('is final, and its time is shown', async () => {
    await openSaleDetails({ status: 'voided' });

    expect(screen.getByText('Voided on Sun, Jan 17, 2:40 PM')).toBeOnTheScreen();
    expect(listCorrectionButtons()).toEqual([]);
  });
});

describe('correcting the payment method', () => {
  test('of a 12,000 cash sale to a transfer keeps the revenue', async () => {
    await openSaleDetails();

    await pressButton('Edit payment method');
    await pressButton('Bank transfer');

    expect(getButton('Stand')).toHaveAccessibleName('Stand, 2:40 PM · Bank transfer, ₩12,000');
    expect(screen.getByText('1 sale · ₩12,000')).toBeOnTheScreen();
  });

  test('of a cash sale to a transfer clears received and change', async () => {
    const { database } = await openSaleDetails();

    await pressButton('Edit payment method');
    await pressButton('Bank transfer');

    expect(await listRows(database, 'sales')).toMatchObject([{ method: 'transfer', received: null, change: null }]);
  });

  test('to cash is refused above the cash cap, with the reason', async () => {
    await openSaleDetails({ method: 'transfer', lines: [{ productName: 'Stand', qty: 999 }] });

    await pressButton('Edit payment method');
    await pressButton('Cash');

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(screen.getByText('A total above ₩10,000,000 cannot be paid in cash.')).toBeOnTheScreen();
  });
});
