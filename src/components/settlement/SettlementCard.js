import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { formatWon } from '../../utils/money';
import AmountLine from '../AmountLine';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Divider from '../Divider';
import MemberAvatar from '../MemberAvatar';
import NoticeBanner from '../NoticeBanner';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';
import StatusBadge from '../StatusBadge';
import SurfaceCard from '../SurfaceCard';
import MemberRevenueSheet from './MemberRevenueSheet';
import PoolRevenueSheet from './PoolRevenueSheet';
import RevenueShareBar from './RevenueShareBar';

/** `report` is a result of `getSettlementReport` with at least one member. */
export default function SettlementCard({ boothId, report, onEditShares }) {
  const { t } = useTranslation();
  const { members, isEqualSplit, settlement } = report;

  return (
    <SurfaceCard style={styles.card}>
      <AmountLine amount={settlement.revenue} minLabelWidth="auto">
        <AppText role="heading" weight="bold" style={styles.label}>
          {t('settlement.title')}
        </AppText>
      </AmountLine>
      <RevenueShareBar members={members} settlement={settlement} />
      {!settlement.isSplitValid && (
        <NoticeBanner
          message={t('settlement.invalidShares', { sharePercentTotal: settlement.sharePercentTotal })}
          actionLabel={t('settlement.editShares')}
          onAction={onEditShares}
          style={styles.warning}
        />
      )}
      {members.map((member, index) => (
        <MemberShareRow
          key={member.id}
          boothId={boothId}
          member={member}
          memberShare={settlement.memberShares[index]}
          shareLabel={isEqualSplit ? `1/${members.length}` : `${member.sharePercent}%`}
        />
      ))}
      <Divider style={styles.divider} />
      <PoolRow boothId={boothId} settlement={settlement} />
    </SurfaceCard>
  );
}

function MemberShareRow({ boothId, member, memberShare, shareLabel }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { ownRevenue, poolShare, total } = memberShare;
  const breakdown = t('settlement.breakdown', { ownRevenue, poolShare });

  return (
    <PressableArea
      aria-label={`${member.name}, ${shareLabel}, ${formatWon(total)}, ${breakdown}`}
      onPress={() => openOverlay(MemberRevenueSheet, { boothId, member, memberShare, shareLabel })}
      style={styles.memberRow}
    >
      <MemberAvatar member={member} size={40} />
      <View style={sharedStyles.fill}>
        <AmountLine amount={total} variant="heading">
          <AppText weight="semibold" style={styles.label}>
            {member.name}
          </AppText>
          <StatusBadge label={shareLabel} />
        </AmountLine>
        <AppText variant="caption" color={palette.muted}>
          {breakdown}
        </AppText>
      </View>
    </PressableArea>
  );
}

function PoolRow({ boothId, settlement }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { poolRevenue, undistributed } = settlement;

  return (
    <PressableArea onPress={() => openOverlay(PoolRevenueSheet, { boothId, settlement })} style={styles.poolRow}>
      <View style={styles.poolLabel}>
        <AppText variant="small" color={palette.muted} style={styles.label}>
          {`${t('settlement.pool')} ${formatWon(poolRevenue)}`}
        </AppText>
        <AppIcon name="chevron-forward" size={14} color={palette.muted} />
      </View>
      <AppText
        variant={undistributed > 0 ? 'label' : 'small'}
        color={undistributed > 0 ? palette.warning : palette.muted}
      >
        {`${t('settlement.undistributed')} ${formatWon(undistributed)}`}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  label: { flexShrink: 1 },
  warning: { marginVertical: space.xs, paddingHorizontal: space.md, borderRadius: radii.field },
  memberRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  divider: { marginTop: space.xs },
  poolRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.md,
  },
  poolLabel: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
