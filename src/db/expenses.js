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
  return connection.run('DELETE FROM expenses WHERE id = ? AND booth_id = ?', [expenseId, boothId]);
}
