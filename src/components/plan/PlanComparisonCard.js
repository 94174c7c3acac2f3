import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_ACTIVE_BOOTH_COUNT, FREE_EXPORT_SALE_COUNT } from '../../constants/limits';
import { maxFontScales, palette, space } from '../../constants/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Divider from '../Divider';
import SurfaceCard from '../SurfaceCard';

export default function PlanComparisonCard() {
  const { t } = useTranslation();

  return (
    <SurfaceCard isList>
      <View aria-hidden style={styles.row}>
        <View style={styles.featureCell} />
        <ValueCell value={t('plan.comparison.free')} color={palette.muted} weight="semibold" />
        <ValueCell value={t('plan.comparison.pro')} color={palette.rose} weight="bold" />
      </View>
      <FeatureRow
        feature={t('plan.comparison.booths')}
        freeValue={t('plan.comparison.boothLimit', { boothCount: FREE_ACTIVE_BOOTH_COUNT })}
        proValue={t('plan.comparison.unlimited')}
      />
      <FeatureRow
        feature={t('plan.comparison.export')}
        freeValue={t('plan.comparison.latestSales', { saleCount: FREE_EXPORT_SALE_COUNT })}
        proValue={t('plan.comparison.everySale')}
      />
      <FeatureRow feature={t('plan.comparison.selling')} />
      <FeatureRow feature={t('plan.comparison.stats')} />
    </SurfaceCard>
  );
}

/** A feature without values is included in both plans. */
function FeatureRow({ feature, freeValue, proValue }) {
  const { t } = useTranslation();
  const included = t('plan.comparison.included');
  const label = t('plan.comparison.rowLabel', { feature, free: freeValue ?? included, pro: proValue ?? included });

  return (
    <>
      <Divider />
      <View accessible role="group" aria-label={label} style={styles.row}>
        <AppText variant="small" maxFontSizeMultiplier={maxFontScales.fixed} style={styles.featureCell}>
          {feature}
        </AppText>
        <ValueCell value={freeValue} color={palette.muted} />
        <ValueCell value={proValue} color={palette.rose} weight="bold" />
      </View>
    </>
  );
}

function ValueCell({ value, color, weight }) {
  return (
    <View style={styles.valueCell}>
      {value ? (
        <AppText variant="small" weight={weight} color={color} isCentered maxFontSizeMultiplier={maxFontScales.fixed}>
          {value}
        </AppText>
      ) : (
        <AppIcon name="checkmark" color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  featureCell: { flex: 1 },
  valueCell: { width: '26%', minWidth: 84, alignItems: 'center' },
});
