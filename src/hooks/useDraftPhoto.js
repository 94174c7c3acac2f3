import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import PhotoMenuSheet from '../components/setup/PhotoMenuSheet';
import { useOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { useAsyncAction } from './useAsyncAction';
import { useFormSnapshot } from './useFormRecovery';
import { usePhotoCleanup } from './usePhotoCleanup';

/**
 * Manages the field `name` of `form`, whose value is a photo name or null. `pickerOptions` go to `photoPicker`.
 * A picked photo is stored at once so that it can be shown, and its file is deleted again unless the form saves it.
 * Returns `{ photoName, isPicking, openPhotoMenu }`.
 */
export function useDraftPhoto({ form, name, menuTitle, pickerOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recoveredValues } = useRoute().params;
  const runWithSnapshot = useFormSnapshot(form);
  const { createId, links, photoPicker, photoStore } = useServices();
  const openOverlay = useOpenOverlay();
  const { showToast } = useToastActions();
  const { value: photoName, onChange: setPhotoName } = useController({ control: form.control, name }).field;
  const [initialPhotoName] = useState(photoName);

  useCleanupOnRelease(photoName);
  // The initial photo keeps its stored reference until the form is saved, so it is checked again on leaving.
  useCleanupOnRelease(initialPhotoName);

  async function explainCameraPermission() {
    const opensSettings = await openOverlay(ConfirmSheet, {
      icon: 'camera-outline',
      title: t('photo.cameraDeniedTitle'),
      message: t('photo.cameraDeniedMessage'),
      confirmLabel: t('photo.openSettings'),
    });
    if (opensSettings) await links.openSystemSettings();
  }

  async function pickPhoto(source) {
    const isPermitted = source === 'library' || (await photoPicker.requestCameraPermission());
    if (isPermitted) return runWithSnapshot(() => photoPicker.pickPhoto(source, pickerOptions));
    await explainCameraPermission();
    return null;
  }

  const [storePhoto, isPicking] = useAsyncAction(async (getBytes) => {
    try {
      const bytes = await getBytes();
      // Nothing would delete a file written after the form has closed.
      if (!bytes || !navigation.isFocused()) return;
      const pickedPhotoName = `${createId()}.jpg`;
      await photoStore.writePhoto(pickedPhotoName, bytes);
      setPhotoName(pickedPhotoName);
    } catch {
      showToast({ tone: 'error', title: t('photo.failedTitle'), message: t('photo.failedMessage') });
    }
  });

  const recoverForm = useEffectEvent(() => {
    form.reset(recoveredValues, { keepDefaultValues: true, keepFieldsRef: true });
    storePhoto(() => photoPicker.getPendingPhoto(pickerOptions));
  });

  useEffect(() => {
    if (recoveredValues) recoverForm();
  }, [recoveredValues]);

  async function openPhotoMenu() {
    const choice = await openOverlay(PhotoMenuSheet, { title: menuTitle, hasPhoto: photoName !== null });
    if (choice === 'remove') setPhotoName(null);
    else if (choice) await storePhoto(() => pickPhoto(choice));
  }

  return { photoName, isPicking, openPhotoMenu };
}

// Deletes the file of `photoName`, unless a row refers to it, when the argument changes or the component unmounts.
function useCleanupOnRelease(photoName) {
  const deleteUnreferencedPhotos = usePhotoCleanup();

  useEffect(
    () => () => {
      if (photoName !== null) deleteUnreferencedPhotos([photoName]);
    },
    [photoName, deleteUnreferencedPhotos],
  );
}
