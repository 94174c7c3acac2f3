import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import AppText from '../AppText';
import SegmentedControl from '../SegmentedControl';
import { sharedStyles } from '../sharedStyles';
import StatusBadge from '../StatusBadge';
import SurfaceCard from '../SurfaceCard';

/** One booth of a backup. For a booth that the phone already has, it offers to skip it or to restore a copy. */
export default function RestoreCandidateCard({ candidate, onSelectedChange }) {
  const { t } = useTranslation();
  const { booth, productCount, saleCount, existingSaleCount, isSelected } = candidate;
  const isNew = existingSaleCount === null;
  const details = [
    booth.eventName,
    t('common.itemCount', { count: productCount }),
    isNew && t('common.saleCount', { count: saleCount }),
  ];

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.titles}>
        <View style={styles.nameRow}>
          <AppText variant="heading" style={sharedStyles.fill}>
            {booth.name}
          </AppText>
          <StatusBadge
            tone={isNew ? 'success' : 'warning'}
            label={t(isNew ? 'restore.newBooth' : 'restore.existingBooth')}
          />
        </View>
        <AppText variant="small" color={palette.muted}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {!isNew && (
        <>
          <View style={styles.counts}>
            <SaleCountPanel label={t('restore.onPhone')} saleCount={existingSaleCount} />
            <SaleCountPanel label={t('restore.inBackup')} saleCount={saleCount} />
          </View>
          <SegmentedControl
            label={booth.name}
            options={[
              { value: false, label: t('restore.skip') },
              { value: true, label: t('restore.asCopy') },
            ]}
            value={isSelected}
            onChange={onSelectedChange}
          />
        </>
      )}
    </SurfaceCard>
  );
}

function SaleCountPanel({ label, saleCount }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.countPanel}>
      <AppText variant="small" color={palette.muted}>
        {label}
      </AppText>
      <AppText variant="heading">{t('common.saleCount', { count: saleCount })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  titles: { gap: space.xs },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  counts: { flexDirection: 'row', gap: space.sm },
  countPanel: { flex: 1, padding: space.md, borderWidth: 1, borderColor: palette.divider, borderRadius: radii.field },
});
