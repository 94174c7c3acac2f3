import { useTranslation } from 'react-i18next';

import { getCashCountOverview } from '../../db/cashCounts';
import { summarizeCashDays } from '../../domain/cashCount';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useToday } from '../../hooks/useToday';
import StatusBadge from '../StatusBadge';
import { describeCashDifference } from './describeCashDifference';

/** The result of all of the booth's counted days. Renders nothing until there is one. */
export default function CashSummaryBadge({ boothId }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: overview } = useDatabaseQuery(getCashCountOverview, { boothId, today });
  const summary = overview && summarizeCashDays(overview.cashDays);

  if (!summary) return null;
  if (summary.mismatchCount > 1) {
    return <StatusBadge tone="error" label={t('cashCount.mismatchedDays', { dayCount: summary.mismatchCount })} />;
  }
  return <StatusBadge {...describeCashDifference(t, summary.difference)} />;
}
