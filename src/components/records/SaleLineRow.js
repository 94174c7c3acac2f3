import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { formatWon } from '../../utils/money';
import AppText from '../AppText';
import MoneyText from '../MoneyText';

/** One line of a sale with its name and price at the time of sale. `owner` is undefined for a shared product. */
export default function SaleLineRow({ line, owner }) {
  const { t } = useTranslation();
  const { nameSnapshot, unitPrice, qty, discount } = line;
  const priceText = `${formatWon(unitPrice)} × ${qty}`;

  return (
    <View>
      <View style={styles.row}>
        <AppText weight="semibold" style={styles.name}>
          {nameSnapshot}
        </AppText>
        <MoneyText amount={unitPrice * qty} weight="semibold" />
      </View>
      <View style={[styles.row, styles.detailRow]}>
        <AppText variant="small" color={palette.muted} style={styles.price}>
          {owner ? `${priceText} · ${owner.name}` : priceText}
        </AppText>
        {discount > 0 && (
          <AppText variant="label" color={palette.success}>
            {t('saleDetails.lineDiscount', { amount: -discount })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.md },
  detailRow: { flexWrap: 'wrap' },
  name: { flex: 1 },
  price: { maxWidth: '100%' },
});
