import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentBooth } from '../../context/BoothContext';
import { getSaleTotals } from '../../db/saleTotals';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import SalesBreakdown from './SalesBreakdown';

/** The Sales segment of Stats, for `day` or, when it is null, for the whole booth. */
export default function SalesPanel({ day, onClearDay }) {
  const booth = useCurrentBooth();
  const totalsQuery = useDatabaseQuery(getSaleTotals, { boothId: booth.id, day });

  return (
    <QueryContent query={totalsQuery}>
      {(totals) => {
        if (totals.saleCount > 0) return <SalesBreakdown booth={booth} day={day} totals={totals} />;
        return day === null ? (
          <EmptyBooth canSell={booth.readOnlyReason === null} />
        ) : (
          <EmptyDay onClearDay={onClearDay} />
        );
      }}
    </QueryContent>
  );
}

function EmptyBooth({ canSell }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState icon="stats-chart-outline" title={t('stats.empty.title')} message={t('stats.empty.message')}>
      {canSell && <ActionButton label={t('stats.empty.action')} onPress={() => navigation.navigate('PointOfSale')} />}
    </EmptyState>
  );
}

function EmptyDay({ onClearDay }) {
  const { t } = useTranslation();

  return (
    <EmptyState icon="calendar-outline" title={t('stats.emptyDay.title')} message={t('stats.emptyDay.message')}>
      <ActionButton label={t('stats.emptyDay.action')} onPress={onClearDay} />
    </EmptyState>
  );
}
