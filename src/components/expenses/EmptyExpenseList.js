import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';

export default function EmptyExpenseList({ booth, onAddExpense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (booth.readOnlyReason) {
    return (
      <EmptyState icon="wallet-outline" title={t('expenses.emptyTitle')} message={t('expenses.emptyReadOnlyMessage')} />
    );
  }
  if (booth.members.length === 0) {
    return (
      <EmptyState icon="people-outline" title={t('expenses.noMembersTitle')} message={t('expenses.noMembersMessage')}>
        <ActionButton
          icon="person-add"
          label={t('settlement.addMembers')}
          onPress={() => navigation.navigate('BoothEditor', { boothId: booth.id })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="wallet-outline" title={t('expenses.emptyTitle')} message={t('expenses.emptyMessage')}>
      <ActionButton icon="add" label={t('expenses.add')} onPress={onAddExpense} />
    </EmptyState>
  );
}
