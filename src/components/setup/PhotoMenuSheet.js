import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import MenuSheet from '../MenuSheet';

/** Closes with 'library', 'camera' or 'remove'. */
export default function PhotoMenuSheet({ title, hasPhoto, onClose }) {
  const { t } = useTranslation();
  const { isCameraSupported } = useServices().photoPicker;
  const options = [
    { value: 'library', icon: 'images-outline', label: t('photo.library') },
    isCameraSupported && { value: 'camera', icon: 'camera-outline', label: t('photo.camera') },
    hasPhoto && { value: 'remove', icon: 'trash-outline', label: t('photo.remove'), isDestructive: true },
  ].filter(Boolean);

  return <MenuSheet title={title} options={options} onClose={onClose} />;
}
