/** Resolves with null before the first successful check. */
export async function getPlanState(connection) {
  const row = await connection.getFirst('SELECT is_paid, product_id, expires_at, checked_at FROM plan_state');
  return row && { ...row, isPaid: row.isPaid === 1 };
}

/** Resolves with the stored state. A null `productId` keeps the previous one, which marks the plan as lapsed. */
export async function savePlanState(connection, { isPaid, productId, expiresAt, checkedAt }) {
  await connection.runStatement(
    `INSERT OR REPLACE INTO plan_state (id, is_paid, product_id, expires_at, checked_at)
     VALUES (1, ?, COALESCE(?, (SELECT product_id FROM plan_state)), ?, ?)`,
    [isPaid, productId, expiresAt, checkedAt],
  );
  return getPlanState(connection);
}
