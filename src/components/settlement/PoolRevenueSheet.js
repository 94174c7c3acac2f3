import { useTranslation } from 'react-i18next';

import { palette } from '../../constants/theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import CalculationPanel from '../CalculationPanel';
import OwnerProductList from './OwnerProductList';

/** Lists the products behind the pool of `settlement`. */
export default function PoolRevenueSheet({ boothId, settlement }) {
  const { t } = useTranslation();
  const { poolRevenue, undistributed } = settlement;
  const terms = [
    { label: t('settlement.pool'), amount: poolRevenue },
    { operator: '−', label: t('settlement.distributed'), amount: poolRevenue - undistributed },
  ];

  return (
    <BottomSheet
      title={t('settlement.pool')}
      header={
        <AppText variant="small" color={palette.muted}>
          {t('settlement.poolDescription')}
        </AppText>
      }
      footer={
        <CalculationPanel terms={terms} result={{ label: t('settlement.undistributed'), amount: undistributed }} />
      }
      isScrollable={false}
    >
      <OwnerProductList boothId={boothId} ownerMemberId={null} emptyMessage={t('settlement.noPoolSales')} />
    </BottomSheet>
  );
}
