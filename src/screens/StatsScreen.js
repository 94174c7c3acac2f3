import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HubTabLayout from '../components/HubTabLayout';
import SegmentedControl from '../components/SegmentedControl';
import SettlementPanel from '../components/settlement/SettlementPanel';
import ShareSettlementButton from '../components/settlement/ShareSettlementButton';
import { sharedStyles } from '../components/sharedStyles';
import DayFilterChip from '../components/stats/DayFilterChip';
import SalesPanel from '../components/stats/SalesPanel';
import { space } from '../constants/theme';
import { useCurrentBooth } from '../context/BoothContext';
import { useDayFilter } from '../hooks/useDayFilter';

const SEGMENTS = ['sales', 'settlement'];

export default function StatsScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('sales');
  const booth = useCurrentBooth();
  const [day, setDay] = useDayFilter(booth.id, 'stats');
  const isSales = segment === 'sales';

  return (
    <HubTabLayout
      action={isSales ? <DayFilterChip boothId={booth.id} day={day} onChange={setDay} /> : <ShareSettlementButton />}
    >
      <View style={[sharedStyles.centeredColumn, styles.segments]}>
        <SegmentedControl
          label={t('tabs.Stats')}
          options={SEGMENTS.map((value) => ({ value, label: t(`stats.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {isSales ? <SalesPanel day={day} onClearDay={() => setDay(null)} /> : <SettlementPanel />}
    </HubTabLayout>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.page, paddingTop: space.md, paddingBottom: space.sm },
});
