/** Lists those of `photoNames` that no product or booth refers to. */
export async function listUnreferencedPhotoNames(connection, { photoNames }) {
  const rows = await connection.getAll(
    `SELECT value AS photo_name FROM json_each(?) WHERE value IS NOT NULL
     EXCEPT SELECT photo_name FROM products
     EXCEPT SELECT transfer_qr_photo_name FROM booths`,
    [JSON.stringify(photoNames)],
  );
  return rows.map((row) => row.photoName);
}
