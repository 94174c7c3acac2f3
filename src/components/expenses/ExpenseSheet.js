import { useImperativeHandle } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_EXPENSE_AMOUNT, MAX_EXPENSE_LABEL_LENGTH } from '../../constants/limits';
import { space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { deleteExpense, insertExpense, updateExpense } from '../../db/expenses';
import { parseWholeNumber } from '../../domain/wholeNumber';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { formatInteger, formatWon } from '../../utils/money';
import { normalizeText } from '../../utils/text';
import ChipRow from '../ChipRow';
import ChoiceField from '../ChoiceField';
import ConfirmSheet from '../ConfirmSheet';
import FormMoneyField from '../FormMoneyField';
import FormSheet from '../FormSheet';
import FormTextField from '../FormTextField';
import PillChip from '../PillChip';

const QUICK_LABEL_KEYS = ['boothFee', 'display', 'packaging', 'transport', 'meals'];

/** Edits or deletes `expense`, or adds an expense to `booth` when `expense` is undefined. */
export default function ExpenseSheet({ booth, expense, onClose }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const writeDatabase = useDatabaseWrite();
  const form = useForm({ defaultValues: buildFormValues(booth, expense) });
  const expenseKeys = { boothId: booth.id, expenseId: expense?.id };

  function saveValues(values) {
    return writeDatabase(expense ? updateExpense : insertExpense, {
      ...expenseKeys,
      label: normalizeText(values.label),
      amount: parseWholeNumber(values.amount).value,
      payerMemberId: values.payerMemberId,
    });
  }

  async function confirmDelete() {
    const isConfirmed = await openOverlay(ConfirmSheet, {
      icon: 'trash',
      tone: 'error',
      title: t('expenses.deleteTitle'),
      message: `${expense.label} · ${formatWon(expense.amount)}`,
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const { isSaved } = await writeDatabase(deleteExpense, expenseKeys);
    if (isSaved) onClose();
  }

  function applyQuickLabel(label) {
    form.setValue('label', label, { shouldDirty: true, shouldValidate: true });
    form.setFocus('amount');
  }

  return (
    <FormSheet
      form={form}
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      onSave={saveValues}
      onDelete={expense && confirmDelete}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('expenses.label')}
        maxLength={MAX_EXPENSE_LABEL_LENGTH}
        requiredMessage={t('expenses.labelRequired')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <QuickLabelChips onSelect={applyQuickLabel} />
      <FormMoneyField
        control={form.control}
        name="amount"
        label={t('expenses.amount')}
        minValue={1}
        maxValue={MAX_EXPENSE_AMOUNT}
        requiredMessage={t('expenses.amountRequired')}
      />
      <PayerField control={form.control} members={booth.members} />
    </FormSheet>
  );
}

function QuickLabelChips({ onSelect }) {
  const { t } = useTranslation();
  const labels = QUICK_LABEL_KEYS.map((key) => t(`expenses.quickLabels.${key}`));

  return (
    <View style={styles.quickLabels}>
      <ChipRow>
        {labels.map((label) => (
          <PillChip key={label} variant="tinted" label={label} onPress={() => onSelect(label)} />
        ))}
      </ChipRow>
    </View>
  );
}

function PayerField({ control, members }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'payerMemberId',
    rules: { required: t('expenses.payerRequired') },
  });
  const { ref, value, onChange } = field;
  // Save focuses the first invalid field. The keyboard covers this one, so it must close to show the error.
  useImperativeHandle(ref, () => ({ focus: () => Keyboard.dismiss() }));

  return (
    <ChoiceField
      label={t('expenses.payer')}
      options={members.map((member) => ({ value: member.id, label: member.name }))}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}

function buildFormValues({ members }, expense) {
  if (expense)
    return { label: expense.label, amount: formatInteger(expense.amount), payerMemberId: expense.payerMemberId };
  return { label: '', amount: '', payerMemberId: members.length === 1 ? members[0].id : null };
}

const styles = StyleSheet.create({
  quickLabels: { marginHorizontal: -space.page, marginVertical: -space.sm },
});
