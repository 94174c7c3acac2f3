import { useTranslation } from 'react-i18next';

import { useCurrentBooth } from '../../context/BoothContext';
import { useDatabase } from '../../context/DatabaseContext';
import { useServices } from '../../context/ServicesContext';
import { useToastActions } from '../../context/ToastContext';
import { getSettlementReport } from '../../db/settlementReport';
import { buildSettlementMessage } from '../../domain/settlementMessage';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../utils/AppError';
import PillChip from '../PillChip';

export default function ShareSettlementButton() {
  const { t } = useTranslation();
  const booth = useCurrentBooth();
  const database = useDatabase();
  const { files } = useServices();
  const { showToast } = useToastActions();

  const [shareSettlement] = useAsyncAction(async () => {
    try {
      const report = await database.runQuery(getSettlementReport, { boothId: booth.id });
      await files.shareText(buildSettlementMessage(t, { booth, report }));
    } catch (error) {
      showToast({ tone: 'error', title: t('settlement.shareFailed'), message: describeError(t, error) });
    }
  });

  return <PillChip variant="tinted" icon="share-outline" label={t('settlement.share')} onPress={shareSettlement} />;
}
