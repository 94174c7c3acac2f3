import { screen, within } from '@testing-library/react-native';

import { fillField, pressButton, pressElement } from '../support/interactions';
import { renderReadOnlySettlement, renderSettlement } from '../support/renderSettlement';

// Transfers total 1,700,000 and cash totals 1,000,000.
const UNSETTLED_BOOTH = {
  isEqualSplit: true,
  members: [{ name: 'Ara' }, { name: 'Bom' }, { name: 'Chae' }],
  products: [
    { name: 'Stand', price: 1_200_000, ownerName: 'Ara' },
    { name: 'Keyring', price: 100_000, ownerName: 'Bom' },
    { name: 'Zine', price: 400_000, ownerName: 'Chae' },
    { name: 'Lucky bag', price: 300_000 },
  ],
  sales: [
    { method: 'transfer', lines: [{ productName: 'Stand' }, { productName: 'Keyring', qty: 5 }] },
    {
      method: 'cash',
      lines: [{ productName: 'Keyring', qty: 3 }, { productName: 'Zine' }, { productName: 'Lucky bag' }],
    },
  ],
};
const SETTLED_BOOTH = {
  ...UNSETTLED_BOOTH,
  expenses: [{ label: 'Booth fee', amount: 150_000, payerName: 'Bom' }],
  holderNames: { transfer: 'Ara', cash: 'Chae' },
};

function getHolderChip(methodPattern, memberName) {
  return within(screen.getByLabelText(methodPattern)).getByRole('radio', { name: memberName });
}

function listPayoutLabels() {
  return screen.queryAllByRole('listitem').map((row) => row.props['aria-label']);
}

test('lists who pays whom after the booth fee and the holders are entered', async () => {
  await renderSettlement(UNSETTLED_BOOTH);

  await pressButton('Expenses');
  await pressButton('Add expense');
  await pressButton('Booth fee');
  await fillField('Amount', '150000');
  await pressButton('Bom');
  await pressButton('Save');
  await pressButton('Back');
  await pressElement(getHolderChip('Bank transfer · ₩1,700,000', 'Ara'));
  await pressElement(getHolderChip('Cash · ₩1,000,000', 'Chae'));

  expect(listPayoutLabels()).toEqual(['Ara pays Bom ₩450,000', 'Chae pays Bom ₩550,000']);
});

test('keeps asking until every method that took money has a holder', async () => {
  await renderSettlement(UNSETTLED_BOOTH);

  await pressElement(getHolderChip(/^Cash ·/, 'Chae'));

  expect(screen.getByText('Choose who has the money now.')).toBeOnTheScreen();
  expect(listPayoutLabels()).toEqual([]);
});

test('does not ask about a method that took no money', async () => {
  await renderSettlement(UNSETTLED_BOOTH);

  expect(screen.getByText('Cash · ₩1,000,000')).toBeOnTheScreen();
  expect(screen.queryByText(/^Card elsewhere/)).toBeNull();
});

test('names the members who hold the money', async () => {
  await renderSettlement(SETTLED_BOOTH);

  expect(screen.getByText('Ara, Chae hold the money · after expenses')).toBeOnTheScreen();
});

test('recalculates the payouts when a holder is changed', async () => {
  await renderSettlement(SETTLED_BOOTH);

  await pressButton('Edit');
  await pressElement(getHolderChip(/^Cash ·/, 'Ara'));

  expect(listPayoutLabels()).toEqual(['Ara pays Bom ₩1,000,000', 'Ara pays Chae ₩450,000']);
});

test('opens a member’s balance as a calculation', async () => {
  await renderSettlement(SETTLED_BOOTH);

  await pressButton('Ara, Pays, ₩450,000');

  expect(screen.getByLabelText('Ara')).toHaveTextContent(
    [
      'Earned₩1,300,000',
      '− Money held₩1,700,000',
      '+ Expenses paid₩0',
      '− Share of expenses₩50,000',
      'Pays₩450,000',
    ].join(''),
    { exact: false },
  );
});

test('adds the undistributed amount to the calculation of the member who keeps it', async () => {
  await renderSettlement({
    ...UNSETTLED_BOOTH,
    sales: [{ lines: [{ productName: 'Lucky bag', unitPrice: 3_002 }] }],
    holderNames: { cash: 'Bom' },
  });

  await pressButton('Bom, Pays, ₩2,000');

  expect(screen.getByLabelText('Bom')).toHaveTextContent('+ Undistributed₩2', { exact: false });
});

test('says that nobody owes anything when every balance is 0', async () => {
  await renderSettlement({
    ...UNSETTLED_BOOTH,
    sales: [{ lines: [{ productName: 'Stand' }] }],
    holderNames: { cash: 'Ara' },
  });

  expect(screen.getByText('Nobody owes anything.')).toBeOnTheScreen();
});

test('shows a warning instead of payouts when the shares are invalid', async () => {
  await renderSettlement({ ...SETTLED_BOOTH, isEqualSplit: false });

  expect(screen.getByText('Shares must total 100% to work out who pays whom.')).toBeOnTheScreen();
  expect(listPayoutLabels()).toEqual([]);
});

test('shows the payouts of a read-only booth without Edit', async () => {
  await renderReadOnlySettlement(SETTLED_BOOTH);

  expect(listPayoutLabels()).toHaveLength(2);
  expect(screen.queryByText('Edit')).toBeNull();
});

test('disables the choice of holder in a read-only booth', async () => {
  await renderReadOnlySettlement(UNSETTLED_BOOTH);

  expect(getHolderChip(/^Cash ·/, 'Ara')).toBeDisabled();
});
