import { openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { getSettlementReport, listOwnerProductTotals } from './settlementReport';

const BOOTH = {
  members: [
    { id: 'mina', name: 'Mina', sharePercent: 50 },
    { id: 'jun', name: 'Jun', sharePercent: 50 },
  ],
  products: [
    { name: 'Stand', price: 12_000, ownerName: 'Mina' },
    { name: 'Lucky bag', price: 5_001 },
  ],
};
const MEMBERS_WITH_INVALID_SHARES = BOOTH.members.map((member) => ({ ...member, sharePercent: 40 }));
const OWNED_SALE = { lines: [{ productName: 'Stand' }] };
const POOL_SALE = { lines: [{ productName: 'Lucky bag' }] };

async function readSeededBooth(operation, description, params) {
  const database = await openTestDatabase();
  const { boothId } = await seedBooth(database, { ...BOOTH, ...description });
  return database.runQuery(operation, { boothId, ...params });
}

function readReport(description) {
  return readSeededBooth(getSettlementReport, description);
}

describe('revenue', () => {
  test('goes to the owner at the time of the sale', async () => {
    const { settlement } = await readReport({
      sales: [{ lines: [{ productName: 'Stand', ownerMemberIdSnapshot: 'jun' }] }],
    });

    expect(settlement.memberShares).toMatchObject([{ ownRevenue: 0 }, { ownRevenue: 12_000 }]);
  });

  test('is net of discounts', async () => {
    const { settlement } = await readReport({
      sales: [{ lines: [{ productName: 'Stand', qty: 2, discount: 4_000 }] }],
    });

    expect(settlement.memberShares[0].ownRevenue).toBe(20_000);
  });

  test('excludes voided sales', async () => {
    const { settlement } = await readReport({
      sales: [OWNED_SALE, POOL_SALE].map((sale) => ({ ...sale, status: 'voided' })),
    });

    expect(settlement).toMatchObject({ revenue: 0, poolRevenue: 0 });
  });

  test('excludes other booths', async () => {
    const database = await openTestDatabase();
    await seedBooth(database, { ...BOOTH, sales: [OWNED_SALE, POOL_SALE] });
    const { boothId } = await seedBooth(database);

    const { settlement } = await database.runQuery(getSettlementReport, { boothId });

    expect(settlement).toMatchObject({ revenue: 0, poolRevenue: 0 });
  });
});

describe('balances', () => {
  test('charge the remainder of each expense to its payer', async () => {
    const { balances } = await readReport({
      expenses: [
        { label: 'Tape', amount: 1_001, payerName: 'Jun' },
        { label: 'Bags', amount: 2_001, payerName: 'Jun' },
      ],
    });

    expect(balances).toMatchObject([{ expenseShare: 1_500 }, { expenseShare: 1_502 }]);
  });

  test('leave the undistributed amount with the member who holds the most', async () => {
    const { balances } = await readReport({
      sales: [POOL_SALE, { ...OWNED_SALE, method: 'transfer' }],
      holderNames: { cash: 'Mina', transfer: 'Jun' },
    });

    expect(balances).toMatchObject([{ undistributedKept: 0 }, { undistributedKept: 1 }]);
  });

  test('ignore the cash count', async () => {
    const { balances } = await readReport({
      sales: [OWNED_SALE],
      holderNames: { cash: 'Jun' },
      cashCounts: [{ day: '2027-01-17', cashFloat: 50_000, countedTotal: 55_000 }],
    });

    expect(balances).toMatchObject([{ balance: 12_000 }, { balance: -12_000 }]);
  });
});

describe('payouts', () => {
  test('need two members', async () => {
    const report = await readReport({ members: [{ name: 'Mina', sharePercent: 100 }], sales: [OWNED_SALE] });

    expect(report.payoutBlocker).toBe('too_few_members');
  });

  test('need a holder for every method that took money', async () => {
    const report = await readReport({
      sales: [OWNED_SALE, { ...OWNED_SALE, method: 'transfer' }],
      holderNames: { cash: 'Jun' },
    });

    expect(report).toMatchObject({ payoutBlocker: 'missing_holders', balances: [], payouts: [] });
  });

  test.each([
    ['a pool', { sales: [POOL_SALE], holderNames: { cash: 'Jun' } }],
    ['an expense', { expenses: [{ label: 'Tape', amount: 1_000, payerName: 'Jun' }] }],
  ])('need valid shares when there is %s to split', async (_subject, description) => {
    const report = await readReport({ members: MEMBERS_WITH_INVALID_SHARES, ...description });

    expect(report.payoutBlocker).toBe('invalid_shares');
  });

  test('need no valid shares when there is nothing to split', async () => {
    const report = await readReport({
      members: MEMBERS_WITH_INVALID_SHARES,
      sales: [OWNED_SALE],
      holderNames: { cash: 'Jun' },
    });

    expect(report.payouts).toEqual([{ payerId: 'jun', payeeId: 'mina', amount: 12_000 }]);
  });
});

test('keeps listing a holder after the sales of their method are voided', async () => {
  const { holders } = await readReport({ sales: [{ ...OWNED_SALE, status: 'voided' }], holderNames: { cash: 'Jun' } });

  expect(holders).toEqual([{ method: 'cash', revenue: 0, holderMemberId: 'jun' }]);
});

describe('an owner’s products', () => {
  test('include only the completed lines that were sold for that owner', async () => {
    const sales = [
      OWNED_SALE,
      { ...OWNED_SALE, status: 'voided' },
      { lines: [{ productName: 'Stand', qty: 2, discount: 1_000 }] },
      { lines: [{ productName: 'Stand', qty: 5, ownerMemberIdSnapshot: 'jun' }] },
    ];

    const products = await readSeededBooth(listOwnerProductTotals, { sales }, { ownerMemberId: 'mina' });

    expect(products).toMatchObject([{ name: 'Stand', qty: 3, revenue: 35_000 }]);
  });

  test('include a deleted product', async () => {
    const description = { products: [{ name: 'Lucky bag', deletedAt: 1 }], sales: [POOL_SALE] };

    const products = await readSeededBooth(listOwnerProductTotals, description, { ownerMemberId: null });

    expect(products).toMatchObject([{ name: 'Lucky bag' }]);
  });
});
