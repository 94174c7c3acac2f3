import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';

/** Shown for a booth without sales or, when `isFiltered`, for a selected day without any. */
export default function EmptyRecords({ booth, isFiltered, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState icon="calendar-outline" title={t('records.emptyDayTitle')} message={t('records.emptyDayMessage')}>
        <ActionButton label={t('records.showAllDays')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  if (booth.readOnlyReason) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('records.emptyReadOnlyTitle')}
        message={t('records.emptyReadOnlyMessage')}
      />
    );
  }
  return (
    <EmptyState icon="receipt-outline" title={t('records.emptyTitle')} message={t('records.emptyMessage')}>
      <ActionButton label={t('records.startSelling')} onPress={() => navigation.navigate('PointOfSale')} />
    </EmptyState>
  );
}
