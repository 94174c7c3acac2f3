/** Returns null when stock is untracked. The result is negative when more was sold than was stocked. */
export function calculateRemainingStock({ initialStock, soldQty }) {
  return initialStock === null ? null : initialStock - soldQty;
}
