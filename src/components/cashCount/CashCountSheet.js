import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_CASH_COUNT } from '../../constants/limits';
import { space } from '../../constants/theme';
import { getCashDay, saveCashCount } from '../../db/cashCounts';
import { reconcileCash } from '../../domain/cashCount';
import { buildCashCountFormValues, parseCashCountFormValues } from '../../domain/cashCountForm';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { formatInteger } from '../../utils/money';
import FormMoneyField from '../FormMoneyField';
import FormSheet from '../FormSheet';
import SegmentedControl from '../SegmentedControl';
import CashResultPanel from './CashResultPanel';
import DenominationFields from './DenominationFields';

const MODES = ['total', 'denominations'];

/** Edits the count of `cashDay`. Saving blank fields clears it. */
export default function CashCountSheet({ boothId, cashDay, dateLabel, onClose }) {
  const { t } = useTranslation();
  const writeDatabase = useDatabaseWrite();
  // `cashDay` is fixed at opening, and can predate a float that was saved just before.
  const { data: currentCashDay = cashDay } = useDatabaseQuery(getCashDay, { boothId, day: cashDay.day });
  const form = useForm({ mode: 'onChange', defaultValues: buildCashCountFormValues(cashDay) });
  const values = useWatch({ control: form.control });
  const { countedTotal } = parseCashCountFormValues(values);
  const { expectedTotal, difference } = reconcileCash({ ...currentCashDay, countedTotal });

  function changeMode(mode) {
    if (mode === 'total' && countedTotal !== null) {
      form.setValue('countedTotal', formatInteger(countedTotal));
      form.clearErrors('countedTotal');
    }
    form.setValue('mode', mode);
  }

  function saveValues(validValues) {
    return writeDatabase(saveCashCount, { boothId, day: cashDay.day, ...parseCashCountFormValues(validValues) });
  }

  return (
    <FormSheet
      form={form}
      title={t('cashCount.countCash')}
      subtitle={t('cashCount.countSummary', { date: dateLabel, expectedTotal })}
      summary={<CashResultPanel countedTotal={countedTotal} difference={difference} style={styles.result} />}
      onSave={saveValues}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('cashCount.mode')}
        options={MODES.map((mode) => ({ value: mode, label: t(`cashCount.modes.${mode}`) }))}
        value={values.mode}
        onChange={changeMode}
      />
      {values.mode === 'total' ? (
        <FormMoneyField
          control={form.control}
          name="countedTotal"
          label={t('cashCount.totalField')}
          hint={t('cashCount.totalHint')}
          maxValue={MAX_CASH_COUNT}
        />
      ) : (
        <DenominationFields control={form.control} />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  result: { marginBottom: space.xs },
});
