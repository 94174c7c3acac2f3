/** Lists the booth's undeleted products in grid order, each with the `soldQty` of its completed sales. */
export async function listProducts(connection, { boothId }) {
  // Sums every line from a covering index and subtracts the few voided ones, which avoids a lookup per sale.
  const rows = await connection.getAll(
    `WITH voided AS (
       SELECT product_id, SUM(qty) AS qty
       FROM sale_lines
       WHERE sale_id IN (SELECT id FROM sales WHERE booth_id = ?1 AND status = 'voided')
       GROUP BY product_id
     )
     SELECT products.*,
       (SELECT COALESCE(SUM(qty), 0) FROM sale_lines WHERE product_id = products.id) - COALESCE(voided.qty, 0)
         AS sold_qty
     FROM products LEFT JOIN voided ON voided.product_id = products.id
     WHERE booth_id = ?1 AND deleted_at IS NULL
     ORDER BY position`,
    [boothId],
  );
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}
