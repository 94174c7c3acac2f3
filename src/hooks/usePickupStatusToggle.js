import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { updatePickupScan } from '../db/pickupScans';
import { shortenCode } from '../domain/pickupCode';
import { useDatabaseWrite } from './useDatabaseWrite';

/**
 * Returns `toggleStatus(pickup)`, which hands a pending pickup over or marks a handed one as pending, and offers Undo.
 * `pickup.note` is saved in the same write. It resolves with whether that write succeeded.
 */
export function usePickupStatusToggle() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToastActions();
  const writeDatabase = useDatabaseWrite();

  return useCallback(
    async (pickup) => {
      const { id: pickupId, boothId, note } = pickup;
      const isHandOver = pickup.status === 'pending';
      const saveHandedAt = (handedAt) => writeDatabase(updatePickupScan, { boothId, pickupId, handedAt, note });

      const { isSaved } = await saveHandedAt(isHandOver ? Date.now() : null);
      if (!isSaved) return false;

      haptics.playTap();
      showToast({
        title: t(isHandOver ? 'pickups.toasts.handed' : 'pickups.toasts.pending'),
        message: shortenCode(pickup.rawCode),
        actionLabel: t('common.undo'),
        onAction: () => saveHandedAt(pickup.handedAt),
      });
      return true;
    },
    [haptics, showToast, t, writeDatabase],
  );
}
