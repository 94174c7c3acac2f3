import { useTranslation } from 'react-i18next';

import ImportFlow from '../components/productImport/ImportFlow';
import QueryContent from '../components/QueryContent';
import ScreenLayout from '../components/ScreenLayout';
import { getImportTarget } from '../db/productImport';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export default function ProductImportScreen({ route }) {
  const { t } = useTranslation();
  const targetQuery = useDatabaseQuery(getImportTarget, { boothId: route.params.boothId });

  if (targetQuery.data) return <ImportFlow {...targetQuery.data} />;
  return (
    <ScreenLayout title={t('productImport.title')}>
      <QueryContent query={targetQuery} />
    </ScreenLayout>
  );
}
