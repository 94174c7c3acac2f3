import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import MenuSheet from '../components/MenuSheet';
import { MAX_RECEIVED } from '../constants/limits';
import { PAYMENT_METHOD_APPEARANCE, PAYMENT_METHODS } from '../constants/paymentMethods';
import { useOpenOverlay } from '../context/OverlayContext';
import { useToastActions } from '../context/ToastContext';
import { correctPaymentMethod, voidSale } from '../db/saleCorrections';
import { useDatabaseWrite } from './useDatabaseWrite';

/** Returns `requestVoid()` and `requestMethodChange()`. Each asks the user, writes, and then calls `onSaved()`. */
export function useSaleCorrections(sale, onSaved) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const writeDatabase = useDatabaseWrite();
  const { showToast } = useToastActions();

  async function saveCorrection(operation, params, successToast) {
    const { isSaved } = await writeDatabase(operation, { boothId: sale.boothId, saleId: sale.id, ...params });
    if (!isSaved) return;
    showToast(successToast);
    onSaved();
  }

  async function requestVoid() {
    const isConfirmed = await openOverlay(ConfirmSheet, {
      icon: 'ban-outline',
      tone: 'error',
      title: t('saleDetails.voidTitle'),
      message: t('saleDetails.voidMessage', { total: sale.total }),
      confirmLabel: t('saleDetails.confirmVoid'),
      cancelLabel: t('saleDetails.keepSale'),
    });
    if (isConfirmed) await saveCorrection(voidSale, {}, { title: t('saleDetails.voidSaved') });
  }

  async function requestMethodChange() {
    const method = await openOverlay(MenuSheet, {
      title: t('saleDetails.methodTitle'),
      options: listMethodOptions(t, sale),
      selectedValue: sale.method,
    });
    if (method === undefined || method === sale.method) return;
    const toast = { title: t('saleDetails.methodSaved'), message: t(`methods.${method}`) };
    await saveCorrection(correctPaymentMethod, { method }, toast);
  }

  return { requestVoid, requestMethodChange };
}

function listMethodOptions(t, sale) {
  const cashDescription =
    sale.total > MAX_RECEIVED ? t('errors.cash_total_limit', { maxAmount: MAX_RECEIVED }) : t('saleDetails.exactCash');
  return PAYMENT_METHODS.map((method) => ({
    value: method,
    label: t(`methods.${method}`),
    icon: PAYMENT_METHOD_APPEARANCE[method].icon,
    description: method === 'cash' && sale.method !== 'cash' ? cashDescription : undefined,
  }));
}
