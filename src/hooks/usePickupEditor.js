import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import DiscardChangesSheet from '../components/DiscardChangesSheet';
import { useOpenOverlay } from '../context/OverlayContext';
import { useToastActions } from '../context/ToastContext';
import { deletePickupScan, updatePickupScan } from '../db/pickupScans';
import { normalizeText } from '../utils/text';
import { useAsyncAction } from './useAsyncAction';
import { useDatabaseWrite } from './useDatabaseWrite';
import { usePickupStatusToggle } from './usePickupStatusToggle';

/** The note form and the actions of a pickup's details. `onDone` is called only after a write has succeeded. */
export function usePickupEditor(pickup, onDone) {
  const { t } = useTranslation();
  const { showToast } = useToastActions();
  const openOverlay = useOpenOverlay();
  const writeDatabase = useDatabaseWrite();
  const togglePickupStatus = usePickupStatusToggle();
  const { control, handleSubmit } = useForm({ defaultValues: { note: pickup.note } });
  const note = normalizeText(useWatch({ control, name: 'note' }));
  const hasNoteChanges = note !== pickup.note;
  const { id: pickupId, boothId, handedAt } = pickup;

  const [saveNote] = useAsyncAction(
    handleSubmit(async () => {
      const { isSaved } = await writeDatabase(updatePickupScan, { boothId, pickupId, handedAt, note });
      if (!isSaved) return;
      showToast({ title: t('pickups.toasts.noteSaved') });
      onDone();
    }),
  );

  const [toggleStatus] = useAsyncAction(
    handleSubmit(async () => {
      if (await togglePickupStatus({ ...pickup, note })) onDone();
    }),
  );

  async function deletePickup() {
    const isConfirmed = await openOverlay(ConfirmSheet, {
      icon: 'trash',
      tone: 'error',
      title: t('pickups.delete.title'),
      message: t('pickups.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;

    const { isSaved } = await writeDatabase(deletePickupScan, { boothId, pickupId });
    if (!isSaved) return;
    showToast({ title: t('pickups.toasts.deleted') });
    onDone();
  }

  function confirmDiscard() {
    return !hasNoteChanges || openOverlay(DiscardChangesSheet);
  }

  return { control, hasNoteChanges, saveNote, toggleStatus, deletePickup, confirmDiscard };
}
