import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { palette } from '../../constants/theme';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import { sharedStyles } from '../sharedStyles';
import CashDayCard from './CashDayCard';

/** `cashDays` is ordered newest first. */
export default function CashDayList({ booth, cashDays, today }) {
  const { t } = useTranslation();

  if (cashDays.length === 0) {
    return <EmptyState icon="cash-outline" title={t('cashCount.emptyTitle')} message={t('cashCount.emptyMessage')} />;
  }
  return (
    <FlatList
      data={cashDays}
      keyExtractor={(cashDay) => cashDay.day}
      renderItem={({ item: cashDay, index }) => (
        <CashDayCard
          booth={booth}
          cashDay={cashDay}
          previousCashDay={cashDays[index + 1]}
          isToday={cashDay.day === today}
        />
      )}
      ListFooterComponent={
        <AppText variant="small" color={palette.muted} isCentered>
          {t('cashCount.note')}
        </AppText>
      }
      tabIndex={0}
      contentContainerStyle={sharedStyles.pageContent}
    />
  );
}
