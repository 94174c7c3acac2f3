import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { getEventStatus } from '../../domain/eventSchedule';
import { useEventDescription } from '../../hooks/useEventDescription';
import { useToday } from '../../hooks/useToday';
import { formatWon } from '../../utils/money';
import AppText from '../AppText';
import IconButton from '../IconButton';
import MoneyText from '../MoneyText';
import PressableArea from '../PressableArea';
import StatusBadge from '../StatusBadge';
import SurfaceCard from '../SurfaceCard';
import MemberAvatarRow from './MemberAvatarRow';

/** `booth` is one of the `booths` of `getBoothOverview`. An archived one has the totals of all days, others today's. */
export default function BoothCard({ booth, onOpen, onOpenMenu }) {
  const { t } = useTranslation();
  const { width } = useViewport();
  const today = useToday();
  const eventDescription = useEventDescription(booth);

  const badge = getBadge(t, booth, today);
  const periodLabel = t(booth.archived ? 'common.allDays' : 'common.today');
  const salesLabel = `${periodLabel} · ${t('common.saleCount', { count: booth.saleCount })}`;
  const hasSalesToday = !booth.archived && booth.saleCount > 0;
  const nameParts = [booth.name, badge?.label, eventDescription, salesLabel, formatWon(booth.revenue)];

  return (
    <SurfaceCard style={styles.card}>
      <PressableArea
        aria-label={nameParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(booth)}
        onLongPress={() => onOpenMenu(booth)}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <AppText variant="title" numberOfLines={2} style={styles.name}>
            {booth.name}
          </AppText>
          {badge && <StatusBadge {...badge} />}
        </View>
        {eventDescription !== '' && (
          <AppText variant="small" color={palette.muted} style={styles.event}>
            {eventDescription}
          </AppText>
        )}
        <AppText variant="small" color={palette.muted} style={styles.salesLabel}>
          {salesLabel}
        </AppText>
        <View style={styles.totalRow}>
          <MoneyText
            amount={booth.revenue}
            variant={hasSalesToday ? 'display' : 'figure'}
            color={hasSalesToday ? palette.rose : palette.text}
            maxWidth={Math.min(width, sizes.contentMaxWidth) - 2 * (space.page + space.lg)}
          />
          <MemberAvatarRow members={booth.members} />
        </View>
      </PressableArea>
      <IconButton
        icon="ellipsis-horizontal"
        size={22}
        color={palette.muted}
        label={t('boothMenu.open', { name: booth.name })}
        onPress={() => onOpenMenu(booth)}
        style={styles.menuButton}
      />
    </SurfaceCard>
  );
}

function getBadge(t, booth, today) {
  if (booth.archived) return null;
  if (booth.readOnlyReason) return { label: t('booths.readOnly'), icon: 'lock-closed', tone: 'warning' };

  const status = getEventStatus(booth, today);
  if (!status) return null;
  return {
    label: t(`booths.phases.${status.phase}`, { count: status.dayCount }),
    tone: status.phase === 'ongoing' ? 'success' : 'neutral',
  };
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md, paddingHorizontal: 0, paddingVertical: 0 },
  content: { padding: space.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    marginRight: sizes.touchTarget - space.md,
  },
  name: { maxWidth: '100%' },
  event: { marginTop: space.xs },
  salesLabel: { marginTop: space.md },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  menuButton: { position: 'absolute', top: space.xs, right: space.xs },
});
