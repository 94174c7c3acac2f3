import { useTranslation } from 'react-i18next';

import { useCurrentBooth } from '../../context/BoothContext';
import { useSalesExport } from '../../hooks/useSalesExport';
import PillChip from '../PillChip';

/** The header action that shares the whole booth as a spreadsheet. */
export default function ExportButton() {
  const { t } = useTranslation();
  const { startExport, isExporting } = useSalesExport(useCurrentBooth().id);

  return (
    <PillChip
      variant="tinted"
      icon="share-outline"
      label={t(isExporting ? 'salesExport.busy' : 'salesExport.action')}
      isBusy={isExporting}
      onPress={startExport}
    />
  );
}
