import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToastActions } from '../../context/ToastContext';
import { getOrderUrl } from '../../domain/pickupCode';
import ActionButton from '../ActionButton';

/** Opens `rawCode` in the in-app browser. Renders nothing for a code that is not a web link. */
export default function ViewOrderButton({ rawCode, style }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast } = useToastActions();
  const orderUrl = getOrderUrl(rawCode);

  async function openOrder() {
    try {
      await links.openInAppBrowser(orderUrl);
    } catch {
      showToast({ tone: 'error', title: t('pickups.toasts.linkFailed'), message: t('pickups.toasts.linkFailedHint') });
    }
  }

  if (orderUrl === null) return null;
  return <ActionButton variant="secondary" label={t('pickups.details.viewOrder')} onPress={openOrder} style={style} />;
}
