export async function getPlanState(connection) {
  const row = await connection.getFirst('SELECT is_paid, product_id, expires_at, checked_at FROM plan_state');
  return row && { ...row, isPaid: row.isPaid === 1 };
}

export function savePlanState(connection, { isPaid, productId, expiresAt, checkedAt }) {
  return connection.run(
    'INSERT OR REPLACE INTO plan_state (id, is_paid, product_id, expires_at, checked_at) VALUES (1, ?, ?, ?, ?)',
    [isPaid, productId, expiresAt, checkedAt],
  );
}
