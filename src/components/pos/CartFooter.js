import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import MoneyText from '../MoneyText';

const TOTAL_LABEL_WIDTH = 72;

export default function CartFooter({ total, contentWidth, disabled = false, onHold, onCheckout }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <View style={styles.totalRow}>
        <AppText weight="semibold" color={palette.secondary}>
          {t('checkout.total')}
        </AppText>
        <MoneyText
          amount={total}
          variant="figure"
          color={disabled ? palette.muted : palette.text}
          maxWidth={contentWidth - TOTAL_LABEL_WIDTH}
        />
      </View>
      <View style={styles.actions}>
        <ActionButton
          variant="neutral"
          icon="pause"
          label={t('heldCarts.hold')}
          disabled={disabled}
          onPress={onHold}
          style={styles.hold}
        />
        <ActionButton label={t('checkout.title')} disabled={disabled} onPress={onCheckout} style={styles.checkout} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.divider },
  totalRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', gap: space.sm },
  hold: { paddingHorizontal: space.lg },
  checkout: { flex: 1, paddingHorizontal: space.sm },
});
