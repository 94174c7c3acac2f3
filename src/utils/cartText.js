/** Describes a result of `summarizeCart` as "2 items · 3 pcs". */
export function describeCartSize(t, { lines, unitCount }) {
  return `${t('common.itemCount', { count: lines.length })} · ${t('common.unitCount', { count: unitCount })}`;
}
