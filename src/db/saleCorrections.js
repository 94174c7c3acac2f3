/** Voids a completed sale. Resolves with false, changing nothing, when it is already voided. */
export async function voidSale(connection, { boothId, saleId }) {
  const changeCount = await connection.updateRows(
    'sales',
    { status: 'voided', voidedAt: Date.now() },
    { id: saleId, boothId, status: 'completed' },
  );
  return changeCount === 1;
}
