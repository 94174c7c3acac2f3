import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import { useOpenOverlay } from '../context/OverlayContext';
import { deleteOffer, saveOffer } from '../db/offers';
import { parseOfferFormValues } from '../domain/offerForm';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useDiscardGuard } from './useDiscardGuard';

/** The offer editor's writes. Each closes the editor when it succeeds. */
export function useOfferActions({ boothId, offerId, hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const writeDatabase = useDatabaseWrite();
  const disableGuard = useDiscardGuard(hasChanges);

  async function writeAndClose(operation, params) {
    const { isSaved } = await writeDatabase(operation, { boothId, offerId, ...params });
    if (!isSaved) return;
    disableGuard();
    navigation.goBack();
  }

  function submitOffer(formValues) {
    return writeAndClose(saveOffer, { offer: parseOfferFormValues(formValues) });
  }

  async function confirmDelete() {
    const isConfirmed = await openOverlay(ConfirmSheet, {
      icon: 'trash',
      tone: 'error',
      title: t('offers.deleteTitle'),
      message: t('offers.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await writeAndClose(deleteOffer);
  }

  return { submitOffer, confirmDelete };
}
