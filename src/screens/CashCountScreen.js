import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CashDayList from '../components/cashCount/CashDayList';
import QueryContent from '../components/QueryContent';
import ReadOnlyBanner from '../components/ReadOnlyBanner';
import ScreenLayout from '../components/ScreenLayout';
import { getCashCountOverview } from '../db/cashCounts';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useToday } from '../hooks/useToday';

export default function CashCountScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const overviewQuery = useDatabaseQuery(getCashCountOverview, { boothId: route.params.boothId, today });
  const booth = overviewQuery.data?.booth;

  return (
    <ScreenLayout title={t('cashCount.title')} subtitle={booth?.name}>
      {booth && <ReadOnlyBanner booth={booth} style={styles.banner} />}
      <QueryContent query={overviewQuery}>
        {({ cashDays }) => <CashDayList booth={booth} cashDays={cashDays} today={today} />}
      </QueryContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
