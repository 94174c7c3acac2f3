import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../constants/limits';
import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { useOpenOverlay } from '../../context/OverlayContext';
import { summarizeCart } from '../../domain/cart';
import { isCashPaymentValid } from '../../domain/cashPayment';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCheckoutLayout } from '../../hooks/useCheckoutLayout';
import { useStoreState } from '../../hooks/useValueStore';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import SegmentedControl from '../SegmentedControl';
import CashPanel from './CashPanel';
import CheckoutHeader from './CheckoutHeader';
import DiscountSheet from './DiscountSheet';
import MessagePanel from './MessagePanel';
import TransferPanel from './TransferPanel';

/** `onConfirm({ saleId, lines, method, received })` and `onHold()` resolve with whether they saved. */
export default function CheckoutSheet({
  boothStore,
  catalogStore,
  cartStore,
  onConfirm,
  onHold,
  onEditTransferDetails,
  onClose,
}) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const layout = useCheckoutLayout();
  const booth = useStoreState(boothStore);
  const catalog = useStoreState(catalogStore);
  const cart = useCheckoutCart(cartStore);
  const [method, setMethod] = useState('cash');
  const [cashEntry, setCashEntry] = useState(null);

  const summary = useMemo(() => summarizeCart(cart, catalog), [cart, catalog]);
  const received = cashEntry?.amount ?? summary.total;
  const canConfirm = summary.unitCount > 0 && (method !== 'cash' || isCashPaymentValid(summary.total, received));

  const [confirmSale, isSaving] = useAsyncAction(async () => {
    if (await onConfirm({ saleId: cart.id, lines: summary.lines, method, received })) onClose();
  });

  const [editDiscount, isEditingDiscount] = useAsyncAction(async () => {
    const manualDiscount = await openOverlay(DiscountSheet, {
      initialDiscount: summary.manualDiscount,
      maxDiscount: summary.total + summary.manualDiscount,
    });
    if (manualDiscount === undefined) return;
    cartStore.updateState((currentCart) => ({ ...currentCart, manualDiscount }));
    // Confirm is under the discount sheet's buttons, so it stays disabled for a second tap on them.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
  });

  async function holdCart() {
    if (await onHold()) onClose();
  }

  function editTransferDetails() {
    onClose();
    onEditTransferDetails();
  }

  return (
    <BottomSheet
      label={t('checkout.title')}
      canDismiss={() => !isSaving}
      header={<CheckoutHeader summary={summary} layout={layout} disabled={isSaving} onEditDiscount={editDiscount} />}
      contentStyle={{ gap: layout.sectionGap }}
      footer={
        <ActionButton
          label={t('checkout.confirm')}
          disabled={!canConfirm || isEditingDiscount}
          isBusy={isSaving}
          onPress={confirmSale}
        />
      }
    >
      <SegmentedControl
        label={t('checkout.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      <View style={{ minHeight: layout.panelHeight, gap: layout.sectionGap }}>
        {method === 'cash' && (
          <CashPanel
            total={summary.total}
            received={received}
            entry={cashEntry}
            layout={layout}
            onChangeEntry={setCashEntry}
          />
        )}
        {method === 'transfer' && (
          <TransferPanel booth={booth} layout={layout} onHold={holdCart} onEditDetails={editTransferDetails} />
        )}
        {method === 'card_external' && (
          <MessagePanel
            icon="card-outline"
            tone="violet"
            title={t('checkout.card.title')}
            message={t('checkout.card.message')}
          />
        )}
      </View>
    </BottomSheet>
  );
}

// Follows the current cart until it is sold or held, so that the sheet still shows it while it slides out.
function useCheckoutCart(cartStore) {
  const currentCart = useStoreState(cartStore);
  const [cart, setCart] = useState(currentCart);
  if (currentCart !== cart && currentCart.id === cart.id) setCart(currentCart);
  return cart;
}
