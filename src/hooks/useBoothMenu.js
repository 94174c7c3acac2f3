import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CopyBoothSheet from '../components/booths/CopyBoothSheet';
import DeleteBoothSheet from '../components/booths/DeleteBoothSheet';
import MenuSheet from '../components/MenuSheet';
import { useOpenOverlay } from '../context/OverlayContext';
import { useToastActions } from '../context/ToastContext';
import { copyBooth } from '../db/boothCopy';
import { archiveBooth, deleteBooth, unarchiveBooth } from '../db/booths';
import { usePhotoCleanup } from './usePhotoCleanup';
import { usePlanGatedWrite } from './usePlanGatedWrite';

/** Returns `openBoothMenu(booth)`. `canActivate` and `canReplace` come from `getBoothOverview`. */
export function useBoothMenu({ canActivate, canReplace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const writeWithinPlan = usePlanGatedWrite();
  const deleteUnreferencedPhotos = usePhotoCleanup();
  const { showToast } = useToastActions();

  // A read-only booth allows every write of this menu.
  async function writeAndNotify(operation, params, successToast) {
    const outcome = await writeWithinPlan(operation, params, { isReadOnlyExempt: true });
    if (outcome.isSaved) showToast(successToast);
    return outcome;
  }

  function handleEdit(booth) {
    navigation.navigate('BoothEditor', { boothId: booth.id });
  }

  function handleTransferDetails(booth) {
    navigation.navigate('TransferDetails', { boothId: booth.id });
  }

  async function handleCopy(booth) {
    const archivesSource = !canActivate;
    const choice = canActivate || canReplace ? await openOverlay(CopyBoothSheet, { archivesSource }) : 'view_plan';
    if (choice === 'view_plan') navigation.navigate('Plan', { reason: 'booth_limit' });
    if (choice !== 'copy') return;

    const toast = { title: t('boothCopy.copied'), message: t('boothCopy.nextStep') };
    const { isSaved, result: copyId } = await writeAndNotify(copyBooth, { boothId: booth.id, archivesSource }, toast);
    if (!isSaved) return;
    // The copy is active, so its editor must not return to the list of archived booths.
    if (booth.archived) navigation.replace('BoothEditor', { boothId: copyId });
    else navigation.navigate('BoothEditor', { boothId: copyId });
  }

  function handleArchive(booth) {
    return writeAndNotify(archiveBooth, { boothId: booth.id }, { title: t('boothMenu.archived') });
  }

  function handleUnarchive(booth) {
    return writeAndNotify(unarchiveBooth, { boothId: booth.id }, { title: t('boothMenu.unarchived') });
  }

  async function handleDelete(booth) {
    if (!(await openOverlay(DeleteBoothSheet, { booth }))) return;
    const toast = { title: t('boothDeletion.deleted') };
    const { isSaved, result: photoNames } = await writeAndNotify(deleteBooth, { boothId: booth.id }, toast);
    if (isSaved) await deleteUnreferencedPhotos(photoNames);
  }

  function listOptions(booth) {
    const editingOptions = [
      { value: 'edit', label: t('common.edit'), icon: 'create-outline', handler: handleEdit },
      { value: 'transfer', label: t('boothMenu.transfer'), icon: 'swap-horizontal', handler: handleTransferDetails },
    ];
    return [
      ...(booth.readOnlyReason ? [] : editingOptions),
      { value: 'copy', label: t('boothCopy.title'), icon: 'copy-outline', handler: handleCopy },
      booth.archived
        ? { value: 'unarchive', label: t('boothMenu.unarchive'), icon: 'arrow-undo-outline', handler: handleUnarchive }
        : { value: 'archive', label: t('boothMenu.archive'), icon: 'archive-outline', handler: handleArchive },
      { value: 'delete', label: t('common.delete'), icon: 'trash-outline', isDestructive: true, handler: handleDelete },
    ];
  }

  return async function openBoothMenu(booth) {
    const options = listOptions(booth);
    const chosenValue = await openOverlay(MenuSheet, { title: booth.name, options });
    await options.find((option) => option.value === chosenValue)?.handler(booth);
  };
}
