import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, space } from '../../constants/theme';
import { usePlan } from '../../context/PlanContext';
import { usePlanProduct } from '../../hooks/usePlanProduct';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import NoticeBanner from '../NoticeBanner';

/** `actions` comes from `usePlanActions`. */
export default function PlanFooter({ actions, onDone }) {
  const { t } = useTranslation();
  const { isPaid } = usePlan();

  return (
    <>
      {isPaid ? <ActionButton label={t('common.done')} onPress={onDone} /> : <PurchaseSection actions={actions} />}
      <ActionButton
        variant="text"
        label={t('plan.restore')}
        isBusy={actions.isRestoring}
        disabled={actions.isPurchasing}
        onPress={actions.startRestore}
      />
    </>
  );
}

// Buy stays enabled without a price: the store shows the price again before it charges.
function PurchaseSection({ actions }) {
  const { t } = useTranslation();
  const product = usePlanProduct();

  return (
    <>
      {actions.isPurchasePending && (
        <NoticeBanner tone="info" icon="time" message={t('plan.pending')} style={styles.notice} />
      )}
      {!product && (
        <AppText variant="caption" color={palette.muted} isCentered style={styles.notice}>
          {t(product === undefined ? 'plan.priceLoading' : 'plan.priceUnavailable')}
        </AppText>
      )}
      <ActionButton
        label={formatBuyLabel(t, product)}
        isBusy={actions.isPurchasing}
        disabled={actions.isRestoring}
        onPress={actions.startPurchase}
      />
    </>
  );
}

function formatBuyLabel(t, product) {
  if (!product) return t('plan.buy');
  const labelGroup = product.periodCount === 1 ? 'plan.buyPerUnit' : 'plan.buyPerSeveralUnits';
  return t(`${labelGroup}.${product.periodUnit}`, product);
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.xs },
});
