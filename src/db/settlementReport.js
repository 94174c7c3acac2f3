import { calculateBalances, findPayoutBlocker, sumExpenses } from '../domain/balances';
import { calculatePayouts } from '../domain/payouts';
import { calculateSettlement } from '../domain/settlement';
import { sumBy } from '../utils/collections';
import { getBooth } from './booths';
import { listExpenses } from './expenses';
import { listMoneyHolders } from './moneyHolders';

/**
 * Resolves with the whole booth's settlement, for the screen, the shared text and the workbook:
 *
 *   members        `{ id, name, sharePercent, position }` in order; `memberShares` and `balances` have the same order
 *   isEqualSplit   when true, `sharePercent` is ignored
 *   settlement     `{ memberShares: [{ memberId, ownRevenue, poolShare, total }], revenue, poolRevenue, undistributed,
 *                  sharePercentTotal, isSplitValid }`
 *   expenses       `{ id, label, amount, payerMemberId, createdAt }`, oldest first
 *   expenseTotal   the sum of their amounts
 *   holders        `{ method, revenue, holderMemberId }` from `listMoneyHolders`; the id is null until chosen
 *   payoutBlocker  'too_few_members', 'invalid_shares', 'missing_holders' or null
 *   balances       `{ memberId, earned, held, expensesPaid, expenseShare, undistributedKept, balance }`
 *   payouts        `{ payerId, payeeId, amount }`
 *
 * `balances` and `payouts` are empty while there is a `payoutBlocker`.
 */
export async function getSettlementReport(connection, { boothId }) {
  const { members, isEqualSplit } = await getBooth(connection, { boothId });
  const expenses = await listExpenses(connection, { boothId });
  const holders = await listMoneyHolders(connection, { boothId });
  const revenue = sumBy(holders, (holder) => holder.revenue);
  const ownerTotals = await listOwnerTotals(connection, { boothId, revenue });

  const settlement = calculateSettlement({ members, ownerTotals, isEqualSplit });
  const balanceInputs = { members, isEqualSplit, settlement, expenses, holders };
  const payoutBlocker = findPayoutBlocker(balanceInputs);
  const balances = payoutBlocker ? [] : calculateBalances(balanceInputs);
  return {
    ...balanceInputs,
    expenseTotal: sumExpenses(expenses),
    payoutBlocker,
    balances,
    payouts: calculatePayouts(balances),
  };
}

/**
 * Lists `{ id, name, color, photoName, qty, revenue }` for each product that was sold while `ownerMemberId` owned it,
 * highest revenue first. A null `ownerMemberId` selects the pool.
 */
export function listOwnerProductTotals(connection, { boothId, ownerMemberId }) {
  return connection.getAll(
    `SELECT products.id, name, color, photo_name, qty, revenue
     FROM (
       SELECT product_id, SUM(qty) AS qty, SUM(unit_price * qty - discount) AS revenue
       FROM sales JOIN sale_lines ON sale_id = sales.id
       WHERE booth_id = ? AND status = 'completed' AND owner_member_id_snapshot IS ?
       GROUP BY product_id
     ) JOIN products ON products.id = product_id
     ORDER BY revenue DESC, position`,
    [boothId, ownerMemberId],
  );
}

// Sums all of a member's lines and subtracts the few voided ones, which avoids a lookup per sale.
// The pool is the rest of `revenue`.
async function listOwnerTotals(connection, { boothId, revenue }) {
  const memberTotals = await connection.getAll(
    `WITH voided AS (
       SELECT owner_member_id_snapshot AS member_id, SUM(unit_price * qty - discount) AS revenue
       FROM sale_lines
       WHERE sale_id IN (SELECT id FROM sales WHERE booth_id = ?1 AND status = 'voided')
       GROUP BY member_id
     )
     SELECT id AS owner_member_id,
       (SELECT COALESCE(SUM(unit_price * qty - discount), 0) FROM sale_lines WHERE owner_member_id_snapshot = members.id)
         - COALESCE(voided.revenue, 0) AS revenue
     FROM members LEFT JOIN voided ON member_id = id
     WHERE booth_id = ?1`,
    [boothId],
  );
  return [...memberTotals, { ownerMemberId: null, revenue: revenue - sumBy(memberTotals, (total) => total.revenue) }];
}
