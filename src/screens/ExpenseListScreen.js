import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../components/ActionButton';
import EmptyExpenseList from '../components/expenses/EmptyExpenseList';
import ExpenseList from '../components/expenses/ExpenseList';
import ExpenseSheet from '../components/expenses/ExpenseSheet';
import QueryContent from '../components/QueryContent';
import ReadOnlyBanner from '../components/ReadOnlyBanner';
import ScreenLayout from '../components/ScreenLayout';
import { useOpenOverlay } from '../context/OverlayContext';
import { getExpenseOverview } from '../db/expenses';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export default function ExpenseListScreen({ route }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const overviewQuery = useDatabaseQuery(getExpenseOverview, { boothId: route.params.boothId });
  const { booth, expenses = [] } = overviewQuery.data ?? {};
  const hasExpenses = expenses.length > 0;

  const addExpense = () => openOverlay(ExpenseSheet, { booth });
  const editExpense = (expense) => openOverlay(ExpenseSheet, { booth, expense });

  return (
    <ScreenLayout
      title={t('expenses.title')}
      subtitle={booth?.name}
      footer={
        hasExpenses &&
        !booth.readOnlyReason && <ActionButton icon="add" label={t('expenses.add')} onPress={addExpense} />
      }
    >
      {booth && <ReadOnlyBanner booth={booth} style={styles.banner} />}
      <QueryContent query={overviewQuery}>
        {(overview) =>
          hasExpenses ? (
            <ExpenseList overview={overview} onEditExpense={editExpense} />
          ) : (
            <EmptyExpenseList booth={booth} onAddExpense={addExpense} />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
