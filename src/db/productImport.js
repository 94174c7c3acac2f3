import { NEW_MEMBER_OWNER, SHARED_OWNER } from '../domain/importPlan';
import { groupBy } from '../utils/collections';
import { getBooth } from './booths';
import { insertProducts, listProducts } from './products';

/** Resolves with `{ booth, existingProducts }`, which an import is checked against. */
export async function getImportTarget(connection, params) {
  return { booth: await getBooth(connection, params), existingProducts: await listProducts(connection, params) };
}

/** Adds `rows`, the `selectedRows` of `planImport`, together with the members that they introduce. */
export async function importProducts(connection, { boothId, rows }) {
  const newMemberIdsByKey = await insertNewMembers(connection, boothId, rows);

  function getOwnerMemberId({ ownerChoice, ownerKey }) {
    if (ownerChoice === SHARED_OWNER) return null;
    return ownerChoice === NEW_MEMBER_OWNER ? newMemberIdsByKey.get(ownerKey) : ownerChoice;
  }

  const products = rows.map((row) => ({ ...row, ownerMemberId: getOwnerMemberId(row) }));
  return insertProducts(connection, { boothId, products });
}

// A new member gets a sharePercent of 0, which leaves the total of the existing shares as it was.
async function insertNewMembers(connection, boothId, rows) {
  const { nextPosition } = await connection.getFirst(
    'SELECT COALESCE(MAX(position) + 1, 0) AS next_position FROM members WHERE booth_id = ?',
    [boothId],
  );
  const newMemberRows = rows.filter((row) => row.ownerChoice === NEW_MEMBER_OWNER);
  const idsByKey = new Map();
  for (const [ownerKey, [{ ownerName }]] of groupBy(newMemberRows, (row) => row.ownerKey)) {
    const id = connection.createId();
    const position = nextPosition + idsByKey.size;
    await connection.insertRows('members', [{ id, boothId, name: ownerName, sharePercent: 0, position }]);
    idsByKey.set(ownerKey, id);
  }
  return idsByKey;
}
