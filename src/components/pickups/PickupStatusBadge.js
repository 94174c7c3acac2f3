import { useTranslation } from 'react-i18next';

import StatusBadge from '../StatusBadge';

const STATUS_TONES = { pending: 'warning', handed: 'success' };

export default function PickupStatusBadge({ status }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`pickups.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
