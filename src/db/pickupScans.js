import { MAX_PICKUP_CODE_LENGTH } from '../constants/limits';
import { escapeNulCharacters, normalizeTypedCode } from '../domain/pickupCode';
import { AppError } from '../utils/AppError';
import { countCodePoints, normalizeText } from '../utils/text';

/** Saves `code` as pending unless the booth already has it. Resolves with `{ pickup, isDuplicate }`. */
export async function insertPickupScan(connection, { boothId, code }) {
  const codeLength = countCodePoints(code);
  if (codeLength > MAX_PICKUP_CODE_LENGTH) {
    const message = `code must have at most ${MAX_PICKUP_CODE_LENGTH} code points, got ${codeLength}`;
    throw new AppError('pickup_code_too_long', message, { details: { maxLength: MAX_PICKUP_CODE_LENGTH } });
  }

  const rawCode = escapeNulCharacters(code);
  const insertedCount = await connection.runStatement(
    `INSERT INTO pickup_scans (id, booth_id, raw_code, scanned_at, status) VALUES (?, ?, ?, ?, 'pending')
     ON CONFLICT (booth_id, raw_code) DO NOTHING`,
    [connection.createId(), boothId, rawCode, Date.now()],
  );
  const pickup = await connection.getFirst('SELECT * FROM pickup_scans WHERE booth_id = ? AND raw_code = ?', [
    boothId,
    rawCode,
  ]);
  return { pickup, isDuplicate: insertedCount === 0 };
}

/**
 * Resolves with `{ pickups, counts }`. `pickups` are the newest `limit` that match `statusFilter` ('all' or a status)
 * and have `searchText` in their code or note. `counts` has the booth's total for each value of `statusFilter`.
 */
export async function listPickupScans(connection, { boothId, statusFilter, searchText, limit }) {
  const pickups = await connection.getAll(
    `SELECT * FROM pickup_scans
     WHERE booth_id = ? AND ? IN ('all', status)
       AND (instr(lower(raw_code), lower(?)) > 0 OR instr(lower(note), lower(?)) > 0)
     ORDER BY scanned_at DESC, rowid DESC
     LIMIT ?`,
    [boothId, statusFilter, normalizeTypedCode(searchText), normalizeText(searchText), limit],
  );
  const { pending, handed } = await connection.getFirst(
    `SELECT COUNT(*) FILTER (WHERE status = 'pending') AS pending, COUNT(*) FILTER (WHERE status = 'handed') AS handed
     FROM pickup_scans WHERE booth_id = ?`,
    [boothId],
  );
  return { pickups, counts: { all: pending + handed, pending, handed } };
}

/** Saves `note` and the status: handed over at `handedAt`, or pending when `handedAt` is null. */
export function updatePickupScan(connection, { boothId, pickupId, handedAt, note }) {
  const status = handedAt === null ? 'pending' : 'handed';
  return connection.updateRows('pickup_scans', { status, handedAt, note }, { id: pickupId, boothId });
}

export function deletePickupScan(connection, { boothId, pickupId }) {
  return connection.runStatement('DELETE FROM pickup_scans WHERE id = ? AND booth_id = ?', [pickupId, boothId]);
}
