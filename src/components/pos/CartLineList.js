import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import { describeOffer } from '../../utils/offerText';
import AmountRow from '../AmountRow';
import Divider from '../Divider';
import CartLineRow from './CartLineRow';

/** The lines of a `summarizeCart` result at their full price, followed by each set price and the discount. */
export default function CartLineList({ summary, contentWidth, cartActions }) {
  return (
    <FlatList
      data={summary.lines}
      keyExtractor={(line) => line.productId}
      renderItem={({ item: { product, qty } }) => (
        <CartLineRow product={product} qty={qty} width={contentWidth} cartActions={cartActions} />
      )}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={summary.total < summary.subtotal ? <DiscountBreakdown summary={summary} /> : null}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function DiscountBreakdown({ summary: { subtotal, appliedOffers, manualDiscount } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.breakdown}>
      <AmountRow label={t('cart.subtotal')} amount={subtotal} />
      {appliedOffers.map(({ offer, setCount, discount }) => (
        <AmountRow
          key={offer.id}
          label={setCount === 1 ? describeOffer(t, offer) : `${describeOffer(t, offer)} ×${setCount}`}
          amount={-discount}
          color={palette.success}
        />
      ))}
      {manualDiscount > 0 && <AmountRow label={t('discount.title')} amount={-manualDiscount} color={palette.success} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page },
  breakdown: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    backgroundColor: palette.page,
  },
});
