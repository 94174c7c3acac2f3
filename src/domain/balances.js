import { sumBy } from '../utils/collections';
import { splitAmount } from './settlement';

/**
 * Returns why balances and payouts cannot be calculated, or null when they can:
 * 'too_few_members' (under two), 'invalid_shares' (with a pool or an expense to split) or 'missing_holders'.
 */
export function findPayoutBlocker({ members, settlement, expenses, holders }) {
  if (members.length < 2) return 'too_few_members';
  const hasAmountToSplit = settlement.poolRevenue > 0 || expenses.length > 0;
  if (hasAmountToSplit && !settlement.isSplitValid) return 'invalid_shares';
  return holders.some((holder) => holder.holderMemberId === null) ? 'missing_holders' : null;
}

/**
 * Lists each member's balance with its terms, in the order of `members`. `findPayoutBlocker` must have returned null.
 *
 *   balance = earned − held + expensesPaid − expenseShare + undistributedKept
 *
 * The member who holds the most, or the first of several, keeps `settlement.undistributed`, so the balances sum to 0.
 */
export function calculateBalances({ members, isEqualSplit, settlement, expenses, holders }) {
  const heldAmounts = members.map((member) =>
    sumBy(holders, (holder) => (holder.holderMemberId === member.id ? holder.revenue : 0)),
  );
  const largestHolderIndex = heldAmounts.indexOf(Math.max(...heldAmounts));
  const expenseSplits = expenses.map((expense) => splitExpense(expense, { members, isEqualSplit }));

  return members.map((member, index) => {
    const earned = settlement.memberShares[index].total;
    const held = heldAmounts[index];
    const expensesPaid = sumExpenses(expenses.filter((expense) => expense.payerMemberId === member.id));
    const expenseShare = sumBy(expenseSplits, (shares) => shares[index]);
    const undistributedKept = index === largestHolderIndex ? settlement.undistributed : 0;
    const balance = earned - held + expensesPaid - expenseShare + undistributedKept;
    return { memberId: member.id, earned, held, expensesPaid, expenseShare, undistributedKept, balance };
  });
}

export function sumExpenses(expenses) {
  return sumBy(expenses, (expense) => expense.amount);
}

// Splits like the pool, except that the payer's share includes the remainder.
function splitExpense({ amount, payerMemberId }, { members, isEqualSplit }) {
  const { shares, remainder } = splitAmount(amount, { members, isEqualSplit });
  return shares.map((share, index) => (members[index].id === payerMemberId ? share + remainder : share));
}
