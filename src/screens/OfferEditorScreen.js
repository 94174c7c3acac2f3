import { useTranslation } from 'react-i18next';

import OfferForm from '../components/offers/OfferForm';
import QueryContent from '../components/QueryContent';
import ScreenLayout from '../components/ScreenLayout';
import { getOfferCatalog } from '../db/offers';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export default function OfferEditorScreen({ route }) {
  const { t } = useTranslation();
  const { boothId, offerId } = route.params;
  const catalogQuery = useDatabaseQuery(getOfferCatalog, { boothId });
  const title = t(offerId ? 'offers.editTitle' : 'offers.newTitle');

  if (catalogQuery.data) return <OfferForm title={title} offerId={offerId} {...catalogQuery.data} />;
  return (
    <ScreenLayout title={title} isModal>
      <QueryContent query={catalogQuery} />
    </ScreenLayout>
  );
}
