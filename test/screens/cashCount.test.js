import { screen } from '@testing-library/react-native';

import { saveCashFloat } from '../../src/db/cashCounts';
import { fillField, getButton, pressButton, pressElement } from '../support/interactions';
import { renderReadOnlySettlement, renderSettlement } from '../support/renderSettlement';
import { listRows } from '../support/testDatabase';

const TODAY = '2027-01-17';
const YESTERDAY = '2027-01-16';
// The expected total is 118,000.
const BOOTH = {
  products: [{ name: 'Tote', price: 18_000 }],
  sales: [{ received: 50_000, lines: [{ productName: 'Tote' }] }],
  cashCounts: [{ day: TODAY, cashFloat: 100_000 }],
};
const SHORT_BOOTH = { ...BOOTH, cashCounts: [{ day: TODAY, cashFloat: 100_000, countedTotal: 115_000 }] };

async function renderCashCount(description) {
  const app = await renderSettlement(description);
  await pressButton('Cash count');
  return app;
}

async function enterDenominations(countsByLabel) {
  await pressButton('Count cash');
  await pressButton('Notes and coins');
  for (const [label, count] of Object.entries(countsByLabel)) await fillField(label, count);
}

describe('the float', () => {
  test('can be entered before the first sale', async () => {
    const { database } = await renderCashCount({});

    await pressButton('Set float');
    await fillField('Float', '70,000원');
    await pressButton('Save');

    expect(await listRows(database, 'cash_counts')).toMatchObject([
      { day: TODAY, cashFloat: 70_000, countedTotal: null },
    ]);
  });

  test('can be taken from the previous day’s count', async () => {
    await renderCashCount({ cashCounts: [{ day: YESTERDAY, cashFloat: 0, countedTotal: 230_000 }] });
    const [todayButton] = screen.getAllByRole('button', { name: 'Set float' });

    await pressElement(todayButton);
    await pressButton('Last count ₩230,000');

    expect(screen.getByLabelText('Float')).toHaveDisplayValue('230,000');
  });

  test('counts toward the expected total even if the list has not reloaded yet', async () => {
    const { database, boothId } = await renderCashCount(BOOTH);
    await database.runMutation(saveCashFloat, { boothId, day: TODAY, cashFloat: 50_000 });

    await pressButton('Count cash');

    expect(screen.getByText('Sun, Jan 17 · Expected ₩68,000')).toBeOnTheScreen();
  });
});

describe('a count by total', () => {
  test.each([
    ['118000', 'Matches'],
    ['110000', 'short by 8,000'],
    ['118500', 'extra 500'],
  ])('of %s against 118,000 is saved as "%s"', async (countedTotal, expectedLabel) => {
    await renderCashCount(BOOTH);

    await pressButton('Count cash');
    await fillField('Cash in the box', countedTotal);
    await pressButton('Save');

    expect(getButton('Edit count')).toBeOnTheScreen();
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('is cleared by saving a blank field', async () => {
    const { database } = await renderCashCount(SHORT_BOOTH);

    await pressButton('Edit count');
    await fillField('Cash in the box', '');
    await pressButton('Save');

    expect(await listRows(database, 'cash_counts')).toMatchObject([{ cashFloat: 100_000, countedTotal: null }]);
  });

  test('is kept when it is saved from blank notes and coins', async () => {
    const { database } = await renderCashCount(SHORT_BOOTH);

    await pressButton('Edit count');
    await pressButton('Notes and coins');
    await pressButton('Save');

    expect(await listRows(database, 'cash_counts')).toMatchObject([{ countedTotal: 115_000 }]);
  });

  test('is not blocked by an invalid count of notes', async () => {
    const { database } = await renderCashCount(BOOTH);
    await enterDenominations({ '₩50,000': '1.5' });

    await pressButton('Total');
    await fillField('Cash in the box', '118000');
    await pressButton('Save');

    expect(await listRows(database, 'cash_counts')).toMatchObject([{ countedTotal: 118_000 }]);
  });
});

describe('a count by notes and coins', () => {
  test('shows its result while it is typed', async () => {
    await renderCashCount(BOOTH);

    await enterDenominations({ '₩50,000': '2', '₩500': '3' });

    expect(screen.getByText('Counted ₩101,500')).toBeOnTheScreen();
    expect(screen.getByText('short by 16,500')).toBeOnTheScreen();
  });

  test('reopens with the saved counts', async () => {
    await renderCashCount(BOOTH);
    await enterDenominations({ '₩1,000': '18' });
    await pressButton('Save');

    await pressButton('Edit count');

    expect(screen.getByLabelText('₩1,000')).toHaveDisplayValue('18');
  });

  test('carries its sum over to the total field', async () => {
    await renderCashCount(BOOTH);
    await enterDenominations({ '₩10,000': '11' });

    await pressButton('Total');

    expect(screen.getByLabelText('Cash in the box')).toHaveDisplayValue('110,000');
  });

  test('clears the error of the total that its sum replaces', async () => {
    await renderCashCount(BOOTH);
    await pressButton('Count cash');
    await fillField('Cash in the box', '1.5');
    await pressButton('Notes and coins');
    await fillField('₩10,000', '11');

    await pressButton('Total');

    expect(screen.queryByText('Enter a whole number, 0 or more.')).toBeNull();
  });

  test('refuses a fractional count, also after a switch of mode', async () => {
    await renderCashCount(BOOTH);
    await enterDenominations({ '₩50,000': '1.5' });
    await pressButton('Total');
    await pressButton('Notes and coins');

    await pressButton('Save');

    expect(screen.getByText('Enter a whole number, 0 or more.')).toBeOnTheScreen();
  });
});

describe('the row on the settlement', () => {
  test('shows the result of the counted day', async () => {
    await renderSettlement(SHORT_BOOTH);

    expect(getButton('Cash count')).toHaveTextContent(/short by 3,000/);
  });

  test('does not let an extra day cancel a short day', async () => {
    const extraCount = { day: YESTERDAY, cashFloat: 0, countedTotal: 3_000 };

    await renderSettlement({ ...SHORT_BOOTH, cashCounts: [...SHORT_BOOTH.cashCounts, extraCount] });

    expect(getButton('Cash count')).toHaveTextContent(/2 days differ/);
  });
});

describe('a read-only booth', () => {
  test('shows its counts without a way to change them', async () => {
    await renderReadOnlySettlement(SHORT_BOOTH);

    await pressButton('Cash count');

    expect(screen.getByText('short by 3,000')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Set float|Edit count/ })).toBeNull();
  });

  test('has an empty state without sales or counts', async () => {
    await renderReadOnlySettlement({});

    await pressButton('Cash count');

    expect(screen.getByText('No cash to count')).toBeOnTheScreen();
  });
});
