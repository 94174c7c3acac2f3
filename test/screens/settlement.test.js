import { screen } from '@testing-library/react-native';

import { fillField, getButton, pressButton } from '../support/interactions';
import { renderReadOnlySettlement, renderSettlement } from '../support/renderSettlement';

const BOOTH = {
  members: [
    { name: 'Mina', sharePercent: 60 },
    { name: 'Jun', sharePercent: 40 },
  ],
  products: [
    { name: 'Acrylic stand', price: 12_000, ownerName: 'Mina' },
    { name: 'Lucky bag', price: 5_000 },
  ],
  sales: [{ lines: [{ productName: 'Acrylic stand', qty: 2 }, { productName: 'Lucky bag' }] }],
};
const INVALID_SHARES_BOOTH = { ...BOOTH, members: [BOOTH.members[0], { name: 'Jun', sharePercent: 30 }] };

describe('the settlement card', () => {
  test('shows a member’s total with its own revenue and pool share', async () => {
    await renderSettlement(BOOTH);

    expect(getButton('Mina, 60%, ₩27,000, Own ₩24,000 + pool ₩3,000')).toBeOnTheScreen();
  });

  test('shows fractions instead of percentages in an equal split', async () => {
    await renderSettlement({ ...BOOTH, isEqualSplit: true });

    expect(getButton('Jun, 1/2, ₩2,500')).toBeOnTheScreen();
  });

  test('lists only a member’s own items behind their figure', async () => {
    await renderSettlement(BOOTH);

    await pressButton('Mina, 60%');

    expect(screen.getByText('Acrylic stand')).toBeOnTheScreen();
    expect(screen.queryByText('Lucky bag')).toBeNull();
  });

  test('says so when none of a member’s items have sold', async () => {
    await renderSettlement(BOOTH);

    await pressButton('Jun, 40%');

    expect(screen.getByText('None of this member’s items have sold yet.')).toBeOnTheScreen();
  });

  test('lists only unowned items behind the pool', async () => {
    await renderSettlement(BOOTH);

    await pressButton('Shared pool ₩5,000');

    expect(screen.getByText('Lucky bag')).toBeOnTheScreen();
    expect(screen.queryByText('Acrylic stand')).toBeNull();
  });

  test('warns and leaves the pool undistributed when the shares do not total 100', async () => {
    await renderSettlement(INVALID_SHARES_BOOTH);

    expect(screen.getByText('Shares total 90%, not 100%, so the shared pool is not split.')).toBeOnTheScreen();
    expect(screen.getByText('Undistributed ₩5,000')).toBeOnTheScreen();
  });

  test('splits the pool once the shares are corrected from the warning', async () => {
    await renderSettlement(INVALID_SHARES_BOOTH);

    await pressButton('Edit shares');
    await fillField('Share of member 2', '40');
    await pressButton('Save');

    expect(screen.getByText('Undistributed ₩0')).toBeOnTheScreen();
  });

  test('does not offer to edit the shares of a read-only booth', async () => {
    await renderReadOnlySettlement(INVALID_SHARES_BOOTH);

    expect(screen.getByText(/^Shares total 90%/)).toBeOnTheScreen();
    expect(screen.queryByText('Edit shares')).toBeNull();
  });

  test('loads again on Retry after a failed query', async () => {
    const { services } = await renderSettlement(BOOTH);
    await pressButton('Sales');
    services.databaseFile.failStatement(/FROM expenses/);
    await pressButton('Settlement');

    await pressButton('Retry');

    expect(screen.getByText('Revenue by member')).toBeOnTheScreen();
  });
});

describe('a booth without members', () => {
  const description = { products: [{ name: 'Zine', price: 9_000 }], sales: [{ lines: [{ productName: 'Zine' }] }] };

  test('shows its revenue', async () => {
    await renderSettlement(description);

    expect(screen.getByText('₩9,000')).toBeOnTheScreen();
  });

  test('offers to add members in the booth editor', async () => {
    await renderSettlement(description);

    await pressButton('Add members');

    expect(screen.getByText('Edit booth')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test('sends revenue, expenses, holders and payouts as plain text', async () => {
    const { services } = await renderSettlement({
      ...BOOTH,
      eventName: 'Winter Fair',
      expenses: [{ label: 'Booth fee', amount: 10_000, payerName: 'Jun' }],
      holderNames: { cash: 'Mina' },
    });

    await pressButton(/^Share$/);

    expect(services.files.shareText).toHaveBeenCalledWith(
      [
        'Moonlight Cats · Winter Fair',
        'Revenue ₩29,000',
        '',
        '[Revenue by member]',
        'Mina ₩27,000 (Own ₩24,000 + pool ₩3,000)',
        'Jun ₩2,000 (Own ₩0 + pool ₩2,000)',
        '',
        '[Expenses]',
        'Booth fee ₩10,000 (Paid by Jun)',
        '',
        '[Who has the money]',
        'Cash ₩29,000 (Mina)',
        '',
        '[Who pays whom]',
        'Mina → Jun ₩8,000',
      ].join('\n'),
    );
  });

  test('ends with the warning instead of payouts when the shares are invalid', async () => {
    const { services } = await renderSettlement(INVALID_SHARES_BOOTH);

    await pressButton(/^Share$/);

    expect(services.files.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Undistributed ₩5,000\nShares total 90%, not 100%, so the shared pool is not split\.$/),
    );
  });

  test('says so when the share sheet fails', async () => {
    const { services } = await renderSettlement(BOOTH);
    services.files.shareText.mockRejectedValue(new Error('No activity found'));

    await pressButton(/^Share$/);

    expect(screen.getByText('Could not share the settlement')).toBeOnTheScreen();
  });
});
