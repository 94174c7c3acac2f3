/** Returns the `{ label, tone }` of a `difference` from `reconcileCash`. */
export function describeCashDifference(t, difference) {
  if (difference === null) return { label: t('cashCount.notCounted'), tone: 'neutral' };
  if (difference < 0) return { label: t('cashCount.short', { amount: -difference }), tone: 'error' };
  if (difference > 0) return { label: t('cashCount.extra', { amount: difference }), tone: 'warning' };
  return { label: t('cashCount.matches'), tone: 'success' };
}
