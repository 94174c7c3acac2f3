import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, space } from '../../constants/theme';
import AppText from '../AppText';
import MoneyText from '../MoneyText';
import PillChip from '../PillChip';

const DISCOUNT_CHIP_WIDTH = 136;

/** The total, with what set prices and the discount took off it, and the Discount button. */
export default function CheckoutHeader({ summary, layout, disabled, onEditDiscount }) {
  const { t } = useTranslation();
  const { subtotal, total, unitCount, manualDiscount } = summary;

  return (
    <View style={styles.header}>
      <View style={styles.total}>
        <AppText variant="small" color={palette.muted} maxFontSizeMultiplier={maxFontScales.fixed}>
          {`${t('checkout.total')} · ${t('common.unitCount', { count: unitCount })}`}
          {total < subtotal && (
            <AppText variant="label" color={palette.success} maxFontSizeMultiplier={maxFontScales.fixed}>
              {` · ${t('checkout.amountOff', { amount: subtotal - total })}`}
            </AppText>
          )}
        </AppText>
        <MoneyText amount={total} variant={layout.totalVariant} maxWidth={layout.contentWidth - DISCOUNT_CHIP_WIDTH} />
      </View>
      <PillChip
        icon={manualDiscount > 0 ? 'pricetag' : 'pricetag-outline'}
        variant={manualDiscount > 0 ? 'tinted' : 'outline'}
        label={t('discount.title')}
        disabled={disabled}
        onPress={onEditDiscount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  total: { flex: 1, paddingLeft: space.xs },
});
