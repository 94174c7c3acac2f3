import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentBooth } from '../../context/BoothContext';
import { getSalesStats } from '../../db/salesStats';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import SalesBreakdown from './SalesBreakdown';

/** The Sales segment of Stats, for `day` or, when it is null, for the whole booth. */
export default function SalesPanel({ day, onClearDay }) {
  const booth = useCurrentBooth();
  const [productId, setProductId] = useState(null);
  const statsQuery = useDatabaseQuery(getSalesStats, { boothId: booth.id, day, productId });

  return (
    <QueryContent query={statsQuery}>
      {(stats) => {
        if (stats.totals.saleCount > 0) {
          return <SalesBreakdown stats={stats} members={booth.members} onPlotProduct={setProductId} />;
        }
        if (stats.day !== null) return <EmptyDay onClearDay={onClearDay} />;
        return <EmptyBooth canSell={booth.readOnlyReason === null} />;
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
