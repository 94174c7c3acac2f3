import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import { useOpenOverlay } from '../context/OverlayContext';

/**
 * Returns `confirmRemoval(usage)` for an element of `listMemberUsages`, which resolves with true when the user agrees.
 * For a member who cannot be removed, it shows the reason and resolves with false.
 */
export function useMemberRemovalPrompt() {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();

  return async function confirmRemoval({ name, productCount, removalBlocker }) {
    if (removalBlocker !== null) {
      await openOverlay(ConfirmSheet, {
        icon: 'lock-closed',
        title: t('boothMembers.blockedTitle'),
        message: t(`errors.member_${removalBlocker}`, { name }),
        confirmLabel: t('boothMembers.acknowledge'),
        cancelLabel: null,
      });
      return false;
    }

    return openOverlay(ConfirmSheet, {
      icon: 'person-remove-outline',
      tone: 'error',
      title: t('boothMembers.removeTitle', { name }),
      message:
        productCount === 0
          ? t('boothMembers.removeMessage')
          : t('boothMembers.removeOwnerMessage', { count: productCount }),
      confirmLabel: t('boothMembers.remove'),
    });
  };
}
