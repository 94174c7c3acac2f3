import * as fc from 'fast-check';

import { openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { PAYMENT_METHODS } from '../constants/paymentMethods';
import { sumBy } from '../utils/collections';
import { getSettlementReport, listOwnerProductTotals } from './settlementReport';

const RUN_OPTIONS = { seed: 2027, numRuns: 100 };

// The gaps between ascending boundaries in 0–100 are percentages that total 100.
const validSharePercents = fc.array(fc.nat(100), { minLength: 1, maxLength: 6 }).map((innerBoundaries) => {
  const boundaries = [0, ...innerBoundaries, 100].sort((first, second) => first - second);
  return boundaries.slice(1).map((boundary, index) => boundary - boundaries[index]);
});
const anySharePercents = fc.oneof(validSharePercents, fc.array(fc.nat(100), { minLength: 1, maxLength: 7 }));

/** Generates booth descriptions in which each member owns the product of the same name, and one product is shared. */
function createBoothArbitrary(sharePercents) {
  const members = sharePercents.map((sharePercent, index) => ({ name: `Member ${index}`, sharePercent }));
  const products = [{ name: 'Shared' }, ...members.map(({ name }) => ({ name, ownerName: name }))];
  const memberName = fc.constantFrom(...members.map(({ name }) => name));
  const line = fc.record({
    productName: fc.constantFrom(...products.map(({ name }) => name)),
    unitPrice: fc.integer({ min: 500, max: 100_000 }),
    qty: fc.integer({ min: 1, max: 20 }),
    discount: fc.nat(500),
  });
  const sale = fc.record({
    method: fc.constantFrom(...PAYMENT_METHODS),
    status: fc.constantFrom('completed', 'completed', 'voided'),
    lines: fc.array(line, { minLength: 1, maxLength: 4 }),
  });
  const expense = fc.record({
    label: fc.constant('Expense'),
    amount: fc.integer({ min: 1, max: 1_000_000 }),
    payerName: memberName,
  });

  return fc.record({
    members: fc.constant(members),
    products: fc.constant(products),
    isEqualSplit: fc.boolean(),
    sales: fc.array(sale),
    expenses: fc.array(expense, { maxLength: 4 }),
    holderNames: fc.record({ cash: memberName, transfer: memberName, card_external: memberName }),
  });
}

async function assertBoothProperty(sharePercentsArbitrary, assertReport) {
  const database = await openTestDatabase();
  const property = fc.asyncProperty(sharePercentsArbitrary.chain(createBoothArbitrary), async (description) => {
    const { boothId } = await seedBooth(database, description);
    const report = await database.runQuery(getSettlementReport, { boothId });
    await assertReport({ description, report, database, boothId });
  });
  await fc.assert(property, RUN_OPTIONS);
}

function sumCompletedLines({ sales }, isIncluded = () => true) {
  const lines = sales
    .filter((sale) => sale.status === 'completed')
    .flatMap((sale) => sale.lines.map((line) => ({ ...line, method: sale.method })));
  return sumBy(lines.filter(isIncluded), (line) => line.unitPrice * line.qty - line.discount);
}

function sumAmounts(entries) {
  return sumBy(entries, (entry) => entry.amount);
}

/** Calculates the member's revenue less their part of the expenses, independently of the domain functions. */
function calculateAmountDue(description, member) {
  const { members, isEqualSplit, expenses } = description;
  const calculateShare = (amount, { sharePercent }) =>
    Math.floor(isEqualSplit ? amount / members.length : (amount * sharePercent) / 100);

  const ownRevenue = sumCompletedLines(description, (line) => line.productName === member.name);
  const poolRevenue = sumCompletedLines(description, (line) => line.productName === 'Shared');
  const expenseShare = sumBy(expenses, ({ amount, payerName }) => {
    const remainder = amount - sumBy(members, (sharingMember) => calculateShare(amount, sharingMember));
    return calculateShare(amount, member) + (payerName === member.name ? remainder : 0);
  });
  return ownRevenue + calculateShare(poolRevenue, member) - expenseShare;
}

function calculateAmountAfterPayouts(description, member, payouts) {
  const held = sumCompletedLines(description, (line) => description.holderNames[line.method] === member.name);
  const spent = sumAmounts(description.expenses.filter((expense) => expense.payerName === member.name));
  const sent = sumAmounts(payouts.filter((payout) => payout.payerId === member.id));
  const received = sumAmounts(payouts.filter((payout) => payout.payeeId === member.id));
  return held - spent - sent + received;
}

test('member totals and the undistributed amount add up to the revenue', async () => {
  await assertBoothProperty(anySharePercents, ({ description, report }) => {
    const { memberShares, undistributed } = report.settlement;

    expect(sumBy(memberShares, ({ total }) => total) + undistributed).toBe(sumCompletedLines(description));
  });
});

test('the products behind a member’s own revenue add up to it', async () => {
  await assertBoothProperty(anySharePercents, async ({ report, database, boothId }) => {
    for (const { memberId, ownRevenue } of report.settlement.memberShares) {
      const products = await database.runQuery(listOwnerProductTotals, { boothId, ownerMemberId: memberId });

      expect(sumBy(products, ({ revenue }) => revenue)).toBe(ownRevenue);
    }
  });
});

test('after the payouts every member has what they are due, and one also has the undistributed amount', async () => {
  await assertBoothProperty(validSharePercents, ({ description, report }) => {
    const { undistributed } = report.settlement;

    const surpluses = report.members.map(
      (member) =>
        calculateAmountAfterPayouts(description, member, report.payouts) - calculateAmountDue(description, member),
    );

    expect(surpluses.filter((surplus) => surplus !== 0)).toEqual(undistributed === 0 ? [] : [undistributed]);
  });
});

test('there are fewer payouts than members', async () => {
  await assertBoothProperty(validSharePercents, ({ report }) => {
    expect(report.payouts.length).toBeLessThan(report.members.length);
  });
});
