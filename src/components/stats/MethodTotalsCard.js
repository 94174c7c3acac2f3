import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAYMENT_METHOD_APPEARANCE } from '../../constants/paymentMethods';
import { palette, space, tones } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import MoneyText from '../MoneyText';
import SurfaceCard from '../SurfaceCard';

// A narrower screen fits the three columns side by side only with smaller text.
const FULL_SIZE_MIN_WIDTH = 375;

/** One column per payment method. The columns wrap when their amounts do not fit side by side. */
export default function MethodTotalsCard({ methodTotals }) {
  const { t } = useTranslation();
  const isCompact = useViewport().width < FULL_SIZE_MIN_WIDTH;

  return (
    <SurfaceCard role="list" style={styles.card}>
      {methodTotals.map(({ method, saleCount, revenue }) => {
        const { icon, tone } = PAYMENT_METHOD_APPEARANCE[method];
        return (
          <View key={method} accessible role="listitem" style={styles.column}>
            <AppText variant="caption" weight={isCompact ? 'regular' : 'semibold'} color={tones[tone].color}>
              {t(`methods.${method}`)}
            </AppText>
            <MoneyText
              amount={revenue}
              variant={isCompact ? 'label' : 'body'}
              color={saleCount === 0 ? palette.muted : palette.text}
            />
            <View style={styles.saleCount}>
              <AppIcon name={icon} size={14} color={palette.muted} />
              <AppText variant="caption" color={palette.muted}>
                {t('common.saleCount', { count: saleCount })}
              </AppText>
            </View>
          </View>
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingVertical: space.md },
  column: { flexGrow: 1, gap: 2 },
  saleCount: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
