import { useTranslation } from 'react-i18next';

import EmptyState from '../EmptyState';

const ILLUSTRATIONS = {
  all: { icon: 'qr-code-outline' },
  readOnly: { icon: 'qr-code-outline' },
  pending: { icon: 'checkmark-done', tone: 'success' },
  handed: { icon: 'bag-handle-outline' },
  search: { icon: 'search' },
};

/** `reason` is the status filter that matched nothing, 'search', or 'readOnly' for a read-only booth with no pickups. */
export default function EmptyPickupList({ reason }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...ILLUSTRATIONS[reason]}
      title={t(`pickups.empty.${reason}.title`)}
      message={t(`pickups.empty.${reason}.message`)}
    />
  );
}
