import { useTranslation } from 'react-i18next';

import { getCashCountSummary } from '../../db/cashCounts';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import StatusBadge from '../StatusBadge';
import { describeCashDifference } from './describeCashDifference';

/** The result of all of the booth's counted days. Renders nothing until there is one. */
export default function CashSummaryBadge({ boothId }) {
  const { t } = useTranslation();
  const { data: summary } = useDatabaseQuery(getCashCountSummary, { boothId });

  if (!summary) return null;
  if (summary.mismatchCount > 1) {
    return <StatusBadge tone="error" label={t('cashCount.mismatchedDays', { dayCount: summary.mismatchCount })} />;
  }
  return <StatusBadge {...describeCashDifference(t, summary.difference)} />;
}
