import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { indexById } from '../../utils/collections';
import AmountLine from '../AmountLine';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import IconCircle from '../IconCircle';
import MemberAvatar from '../MemberAvatar';

export default function PayoutList({ members, payouts }) {
  const { t } = useTranslation();
  const membersById = indexById(members);

  if (payouts.length === 0) {
    return (
      <View style={styles.emptyRow}>
        <IconCircle icon="checkmark" tone="success" size={28} />
        <AppText color={palette.secondary} style={styles.text}>
          {t('payouts.none')}
        </AppText>
      </View>
    );
  }
  return (
    <View role="list" style={styles.list}>
      {payouts.map(({ payerId, payeeId, amount }) => (
        <PayoutRow
          key={`${payerId}:${payeeId}`}
          payer={membersById.get(payerId)}
          payee={membersById.get(payeeId)}
          amount={amount}
        />
      ))}
    </View>
  );
}

function PayoutRow({ payer, payee, amount }) {
  const { t } = useTranslation();
  const label = t('payouts.payoutLabel', { payerName: payer.name, payeeName: payee.name, amount });

  return (
    <View accessible role="listitem" aria-label={label}>
      <AmountLine amount={amount} color={palette.rose} minLabelWidth="auto">
        <View style={styles.parties}>
          <PayoutParty member={payer} />
          <PayoutParty member={payee} isPayee />
        </View>
      </AmountLine>
    </View>
  );
}

function PayoutParty({ member, isPayee = false }) {
  return (
    <View style={styles.party}>
      {isPayee && <AppIcon name="arrow-forward" size={16} color={palette.muted} />}
      <MemberAvatar member={member} size={26} />
      <AppText weight="semibold" style={styles.text}>
        {member.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  emptyRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  parties: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  party: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  text: { flexShrink: 1 },
});
