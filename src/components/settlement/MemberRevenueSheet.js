import { useTranslation } from 'react-i18next';

import BottomSheet from '../BottomSheet';
import CalculationPanel from '../CalculationPanel';
import MemberSheetHeader from './MemberSheetHeader';
import OwnerProductList from './OwnerProductList';

/** Lists the products behind `memberShare`, an element of a settlement's `memberShares`. */
export default function MemberRevenueSheet({ boothId, member, memberShare, shareLabel }) {
  const { t } = useTranslation();
  const terms = [
    { label: t('settlement.ownRevenue'), amount: memberShare.ownRevenue },
    { operator: '+', label: t('settlement.poolShare', { share: shareLabel }), amount: memberShare.poolShare },
  ];

  return (
    <BottomSheet
      label={member.name}
      header={<MemberSheetHeader member={member} />}
      footer={<CalculationPanel terms={terms} result={{ label: t('settlement.total'), amount: memberShare.total }} />}
      isScrollable={false}
    >
      <OwnerProductList boothId={boothId} ownerMemberId={member.id} emptyMessage={t('settlement.noOwnSales')} />
    </BottomSheet>
  );
}
