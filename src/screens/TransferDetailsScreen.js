import { useTranslation } from 'react-i18next';

import QueryContent from '../components/QueryContent';
import ScreenLayout from '../components/ScreenLayout';
import TransferDetailsForm from '../components/setup/TransferDetailsForm';
import { getBooth } from '../db/booths';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export default function TransferDetailsScreen({ route }) {
  const { t } = useTranslation();
  const query = useDatabaseQuery(getBooth, { boothId: route.params.boothId });

  if (query.data) return <TransferDetailsForm booth={query.data} />;
  return (
    <ScreenLayout isModal title={t('transferDetails.title')}>
      <QueryContent query={query} />
    </ScreenLayout>
  );
}
