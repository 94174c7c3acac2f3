import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../context/PlanContext';
import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { describeError } from '../utils/AppError';
import { useAsyncAction } from './useAsyncAction';

/** Returns the store actions of the Plan screen and their progress. Each action reports its outcome in a toast. */
export function usePlanActions() {
  const { t } = useTranslation();
  const { haptics, links, plan: planService } = useServices();
  const { showToast, hideToast } = useToastActions();
  const { isPaid, purchasePlan, restorePlan } = usePlan();
  const [wasPurchaseDeferred, setWasPurchaseDeferred] = useState(false);

  function reportSuccess(title) {
    haptics.playSuccess();
    showToast({ title });
  }

  function reportFailure(error, title) {
    if (error.code === 'cancelled') return;
    showToast({
      tone: 'error',
      title: error.code === 'network' ? t('plan.networkNeeded') : title,
      message: describeError(t, error),
    });
  }

  const [startPurchase, isPurchasing] = useAsyncAction(async () => {
    hideToast();
    try {
      const storeStatus = await purchasePlan();
      setWasPurchaseDeferred(!storeStatus.isPaid);
      if (storeStatus.isPaid) reportSuccess(t('plan.purchased'));
    } catch (error) {
      reportFailure(error, t('plan.purchaseFailed'));
    }
  });

  const [startRestore, isRestoring] = useAsyncAction(async () => {
    hideToast();
    try {
      const storeStatus = await restorePlan();
      if (storeStatus.isPaid) reportSuccess(t('plan.restored'));
      else showToast({ tone: 'warning', title: t('plan.nothingToRestore'), message: t('plan.nothingToRestoreHint') });
    } catch (error) {
      reportFailure(error, t('plan.restoreFailed'));
    }
  });

  function openSubscriptionPage() {
    links.openExternalUrl(planService.managementUrl).catch(() => {
      showToast({ tone: 'error', title: t('plan.manageFailed'), message: t('plan.manageFailedHint') });
    });
  }

  return {
    startPurchase,
    startRestore,
    openSubscriptionPage,
    isPurchasing,
    isRestoring,
    isPurchasePending: wasPurchaseDeferred && !isPaid,
  };
}
