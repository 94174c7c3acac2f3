import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import IconButton from '../IconButton';
import MoneyText from '../MoneyText';
import SurfaceCard from '../SurfaceCard';
import RevenueChart from './RevenueChart';

const MIN_PLOTTED_SALE_COUNT = 2;
const CHART_HEIGHTS = { phone: 152, tablet: 240 };

/**
 * The revenue and its cumulative line, for the whole booth or for `stats.plottedProduct` alone.
 * While a finger is on the line, the figures above it read out the nearest point.
 */
export default function RevenueCard({ stats, onClearProduct }) {
  const { totals, timeline, plottedProduct: product } = stats;
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();
  const width = useCardContentWidth();
  const height = useViewport().isTablet ? CHART_HEIGHTS.tablet : CHART_HEIGHTS.phone;
  const [cursorPoint, setCursorPoint] = useState(null);

  function describeAmount() {
    if (cursorPoint) return t('stats.chart.until', { time: formatDateAs('dateTime', cursorPoint.timestamp) });
    if (product) return `${product.name} · ${t('common.unitCount', { count: product.qty })}`;
    const saleCountText = t('common.saleCount', { count: totals.saleCount });
    return `${t('stats.revenue')} · ${saleCountText} · ${t('common.unitCount', { count: totals.unitCount })}`;
  }

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.figures}>
          <AppText
            variant="small"
            color={cursorPoint || product ? palette.text : palette.muted}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {describeAmount()}
          </AppText>
          <MoneyText
            amount={(cursorPoint ?? product ?? totals).revenue}
            variant="display"
            maxWidth={product ? width - sizes.touchTarget : width}
          />
        </View>
        {product && (
          <IconButton
            icon="close-circle"
            size={28}
            color={palette.controlOutline}
            label={t('stats.chart.showAll')}
            onPress={onClearProduct}
            style={styles.clearButton}
          />
        )}
      </View>
      {timeline.saleCount >= MIN_PLOTTED_SALE_COUNT ? (
        <RevenueChart
          timeline={timeline}
          color={product?.color ?? palette.rose}
          width={width}
          height={height}
          cursorPoint={cursorPoint}
          onCursorChange={setCursorPoint}
        />
      ) : (
        <View style={[styles.message, { minHeight: height }]}>
          <AppIcon name="analytics-outline" size={32} color={palette.controlOutline} />
          <AppText variant="small" color={palette.secondary} isCentered>
            {t(product ? 'stats.chart.tooFewProductSales' : 'stats.chart.tooFewSales')}
          </AppText>
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.md },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  figures: { flex: 1 },
  clearButton: { marginTop: -space.sm, marginRight: -space.sm },
  message: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
    borderRadius: radii.field,
    backgroundColor: palette.page,
  },
});
