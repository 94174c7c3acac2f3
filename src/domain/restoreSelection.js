import { indexById } from '../utils/collections';
import { mapSnapshotIds } from './backupFormat';

/**
 * Compares the booths of a backup with `existingBooths`, a list of `{ id, saleCount }`.
 * `existingSaleCount` is null for a booth that the phone lacks, and only such a booth starts selected.
 */
export function listRestoreCandidates(snapshots, existingBooths) {
  const existingBoothsById = indexById(existingBooths);
  return snapshots.map((snapshot) => {
    const [booth] = snapshot.booths;
    return {
      snapshot,
      booth,
      productCount: snapshot.products.filter((product) => product.deletedAt === null).length,
      saleCount: snapshot.sales.filter((sale) => sale.status === 'completed').length,
      existingSaleCount: existingBoothsById.get(booth.id)?.saleCount ?? null,
      isSelected: !existingBoothsById.has(booth.id),
    };
  });
}

/** Returns the snapshots of the selected candidates. One that already exists becomes a copy with new ids. */
export function selectSnapshotsToRestore(candidates, { createId, getCopyName }) {
  return candidates
    .filter((candidate) => candidate.isSelected)
    .map(({ snapshot, booth, existingSaleCount }) => {
      if (existingSaleCount === null) return snapshot;
      return mapSnapshotIds({ ...snapshot, booths: [{ ...booth, name: getCopyName(booth.name) }] }, () => createId());
    });
}
