import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { addQuickAmount } from '../../domain/amountEntry';
import { useCheckoutLayout } from '../../hooks/useCheckoutLayout';
import { formatWon } from '../../utils/money';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import AmountBoxes from './AmountBoxes';
import AmountPad from './AmountPad';

const QUICK_DISCOUNTS = [500, 1_000, 2_000, 5_000];

/** Closes with an amount from 0 to `maxDiscount`, which is the total before any manual discount. */
export default function DiscountSheet({ initialDiscount, maxDiscount, onClose }) {
  const { t } = useTranslation();
  const layout = useCheckoutLayout();
  const [entry, setEntry] = useState(null);
  const discount = entry?.amount ?? initialDiscount;

  const footer = (
    <View style={styles.actions}>
      <ActionButton
        variant="neutral"
        label={t(initialDiscount > 0 ? 'discount.remove' : 'common.cancel')}
        onPress={() => onClose(0)}
      />
      <ActionButton label={t('discount.apply')} onPress={() => onClose(discount)} style={styles.apply} />
    </View>
  );

  return (
    <BottomSheet title={t('discount.title')} contentStyle={{ gap: layout.sectionGap }} footer={footer}>
      <AmountBoxes
        input={{ label: t('discount.amount'), amountText: formatWon(discount) }}
        result={{ label: t('discount.newTotal'), amountText: formatWon(maxDiscount - discount), tone: 'rose' }}
        layout={layout}
      />
      <AmountPad
        preset={{
          label: t('discount.free'),
          isSelected: discount === maxDiscount,
          onPress: () => setEntry(addQuickAmount(null, maxDiscount, maxDiscount)),
        }}
        quickAmounts={QUICK_DISCOUNTS}
        maxAmount={maxDiscount}
        layout={layout}
        onChangeEntry={setEntry}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  apply: { flex: 1 },
});
