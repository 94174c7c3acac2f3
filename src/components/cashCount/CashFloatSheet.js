import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CASH_COUNT } from '../../constants/limits';
import { space } from '../../constants/theme';
import { saveCashFloat } from '../../db/cashCounts';
import { parseWholeNumber } from '../../domain/wholeNumber';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { formatInteger, formatWon } from '../../utils/money';
import FormMoneyField from '../FormMoneyField';
import FormSheet from '../FormSheet';
import PillChip from '../PillChip';

const QUICK_AMOUNTS = [50_000, 100_000, 200_000];

/** Offers the count of `previousCashDay` as a float, for cash that stayed in the box overnight. */
export default function CashFloatSheet({ boothId, cashDay, previousCashDay, dateLabel, onClose }) {
  const { t } = useTranslation();
  const writeDatabase = useDatabaseWrite();
  const form = useForm({
    defaultValues: { cashFloat: cashDay.cashFloat === 0 ? '' : formatInteger(cashDay.cashFloat) },
  });

  const suggestions = QUICK_AMOUNTS.map((amount) => ({ amount, label: formatWon(amount) }));
  if (previousCashDay?.countedTotal) {
    const amount = previousCashDay.countedTotal;
    suggestions.push({ amount, label: t('cashCount.previousCount', { amount }) });
  }

  function applySuggestion(amount) {
    form.setValue('cashFloat', formatInteger(amount), { shouldDirty: true, shouldValidate: true });
  }

  function saveValues(values) {
    const cashFloat = parseWholeNumber(values.cashFloat).value ?? 0;
    return writeDatabase(saveCashFloat, { boothId, day: cashDay.day, cashFloat });
  }

  return (
    <FormSheet form={form} title={t('cashCount.setFloat')} subtitle={dateLabel} onSave={saveValues} onClose={onClose}>
      <FormMoneyField
        control={form.control}
        name="cashFloat"
        label={t('cashCount.cashFloat')}
        hint={t('cashCount.floatHint')}
        maxValue={MAX_CASH_COUNT}
        placeholder="0"
      />
      <View style={styles.suggestions}>
        {suggestions.map(({ amount, label }) => (
          <PillChip key={label} variant="tinted" label={label} onPress={() => applySuggestion(amount)} />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
