import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HubTabLayout from '../components/HubTabLayout';
import SegmentedControl from '../components/SegmentedControl';
import { sharedStyles } from '../components/sharedStyles';
import { space } from '../constants/theme';

const SEGMENTS = ['sales', 'settlement'];

export default function StatsScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('sales');

  return (
    <HubTabLayout>
      <View style={[sharedStyles.centeredColumn, styles.segments]}>
        <SegmentedControl
          label={t('tabs.Stats')}
          options={SEGMENTS.map((value) => ({ value, label: t(`stats.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
    </HubTabLayout>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.page, paddingTop: space.md },
});
