import { sumExpenses } from '../domain/balances';
import { getBooth } from './booths';
import { getDayTotals } from './saleDays';

/** Resolves with `{ booth, expenses, revenue, expenseTotal, netRevenue }`. */
export async function getExpenseOverview(connection, { boothId }) {
  const booth = await getBooth(connection, { boothId });
  const expenses = await listExpenses(connection, { boothId });
  const { revenue } = await getDayTotals(connection, { boothId, day: null });
  const expenseTotal = sumExpenses(expenses);
  return { booth, expenses, revenue, expenseTotal, netRevenue: revenue - expenseTotal };
}

/** Lists the booth's expenses, oldest first. */
export function listExpenses(connection, { boothId }) {
  return connection.getAll('SELECT * FROM expenses WHERE booth_id = ? ORDER BY created_at, rowid', [boothId]);
}

export function insertExpense(connection, { boothId, label, amount, payerMemberId }) {
  return connection.insertRows('expenses', [
    { id: connection.createId(), boothId, label, amount, payerMemberId, createdAt: Date.now() },
  ]);
}

export function updateExpense(connection, { boothId, expenseId, label, amount, payerMemberId }) {
  return connection.updateRows('expenses', { label, amount, payerMemberId }, { id: expenseId, boothId });
}

export function deleteExpense(connection, { boothId, expenseId }) {
  return connection.runStatement('DELETE FROM expenses WHERE id = ? AND booth_id = ?', [expenseId, boothId]);
}
