import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { palette, space } from '../../constants/theme';
import { indexById } from '../../utils/collections';
import AmountEntry from '../AmountEntry';
import AppText from '../AppText';
import CalculationPanel from '../CalculationPanel';
import CardSegment from '../CardSegment';
import MemberAvatar from '../MemberAvatar';
import { sharedStyles } from '../sharedStyles';

/** `overview` is a result of `getExpenseOverview`. The rows of a read-only booth are not buttons. */
export default function ExpenseList({ overview, onEditExpense }) {
  const { t } = useTranslation();
  const { booth, expenses, revenue, expenseTotal, netRevenue } = overview;
  const membersById = indexById(booth.members);

  function renderExpense({ item: expense, index }) {
    const payer = membersById.get(expense.payerMemberId);
    return (
      <CardSegment isFirst={index === 0} isLast={index === expenses.length - 1}>
        <AmountEntry
          picture={<MemberAvatar member={payer} size={40} />}
          label={expense.label}
          description={t('expenses.paidByMember', { name: payer.name })}
          amount={expense.amount}
          onPress={booth.readOnlyReason ? undefined : () => onEditExpense(expense)}
        />
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={expenses}
      renderItem={renderExpense}
      ListHeaderComponent={
        <CalculationPanel
          terms={[
            { label: t('settlement.revenue'), amount: revenue },
            { operator: '−', label: t('expenses.title'), amount: expenseTotal },
          ]}
          result={{ label: t('expenses.netRevenue'), amount: netRevenue }}
          style={styles.summary}
        />
      }
      ListFooterComponent={
        <AppText variant="small" color={palette.muted} style={styles.note}>
          {t('expenses.splitNote')}
        </AppText>
      }
      contentContainerStyle={sharedStyles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: space.lg, backgroundColor: palette.card },
  note: { marginTop: space.md, paddingHorizontal: space.xs },
});
