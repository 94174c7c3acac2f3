import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import AppText from '../AppText';
import Divider from '../Divider';
import NoticeBanner from '../NoticeBanner';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';
import SurfaceCard from '../SurfaceCard';
import MoneyHolderFields from './MoneyHolderFields';
import PayoutList from './PayoutList';

/** Asks who holds the money until every method has a holder, and then lists the payouts of `report`. */
export default function PayoutCard({ booth, report }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { members, holders, payouts, payoutBlocker } = report;
  const canEdit = !payoutBlocker && holders.length > 0 && !booth.readOnlyReason;
  const showsHolderFields = payoutBlocker === 'missing_holders' || (canEdit && isEditing);
  const description = showsHolderFields ? t('payouts.holdersQuestion') : describeHolders(t, report);

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <View style={sharedStyles.fill}>
          <AppText role="heading" weight="bold">
            {t('payouts.title')}
          </AppText>
          {description !== null && (
            <AppText variant="small" color={palette.muted}>
              {description}
            </AppText>
          )}
        </View>
        {canEdit && (
          <PressableArea onPress={() => setIsEditing(!isEditing)} style={styles.editButton}>
            <AppText variant="label" color={palette.rose}>
              {t(isEditing ? 'common.done' : 'common.edit')}
            </AppText>
          </PressableArea>
        )}
      </View>
      {payoutBlocker === 'invalid_shares' && (
        <NoticeBanner message={t('payouts.invalidShares')} style={styles.warning} />
      )}
      {showsHolderFields && <MoneyHolderFields booth={booth} members={members} holders={holders} />}
      {showsHolderFields && !payoutBlocker && <Divider />}
      {!payoutBlocker && <PayoutList members={members} payouts={payouts} />}
    </SurfaceCard>
  );
}

function describeHolders(t, { members, holders, expenses, payoutBlocker }) {
  if (payoutBlocker || holders.length === 0) return null;
  const holderNames = members
    .filter((member) => holders.some((holder) => holder.holderMemberId === member.id))
    .map((member) => member.name);
  const summary = t('payouts.holderSummary', { count: holderNames.length, names: holderNames.join(', ') });
  return expenses.length > 0 ? t('payouts.afterExpenses', { summary }) : summary;
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  editButton: { alignItems: 'flex-end', justifyContent: 'center', marginTop: -space.md },
  warning: { paddingHorizontal: space.md, borderRadius: radii.field },
});
