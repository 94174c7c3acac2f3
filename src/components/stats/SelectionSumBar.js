import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { elevations, palette, radii, space } from '../../constants/theme';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { sumBy } from '../../utils/collections';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import MoneyText from '../MoneyText';
import { sharedStyles } from '../sharedStyles';

const BUTTON_MIN_WIDTH = 92;

/** The combined quantity and revenue of the checked `products`, fixed below the list. */
export default function SelectionSumBar({ products, onClear, onDone }) {
  const { t } = useTranslation();
  const amountWidth = useCardContentWidth() - BUTTON_MIN_WIDTH;
  const hasSelection = products.length > 0;
  const qtyText = t('common.unitCount', { count: sumBy(products, (product) => product.qty) });

  return (
    <View style={styles.bar}>
      <View style={[sharedStyles.centeredColumn, styles.content]}>
        <View accessible role="status" aria-live="polite" style={sharedStyles.fill}>
          <AppText variant="small" color={palette.muted}>
            {hasSelection
              ? `${t('stats.sum.selectedCount', { count: products.length })} · ${qtyText}`
              : t('stats.sum.hint')}
          </AppText>
          <MoneyText
            amount={sumBy(products, (product) => product.revenue)}
            variant="figure"
            color={hasSelection ? palette.rose : palette.muted}
            maxWidth={amountWidth}
          />
        </View>
        <ActionButton
          variant="secondary"
          label={t(hasSelection ? 'stats.sum.clear' : 'common.done')}
          onPress={hasSelection ? onClear : onDone}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: palette.card,
    ...elevations.bar,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.sm + 2,
  },
  button: { minWidth: BUTTON_MIN_WIDTH, paddingHorizontal: space.lg },
});
