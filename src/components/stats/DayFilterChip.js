import { useTranslation } from 'react-i18next';

import { useOpenOverlay } from '../../context/OverlayContext';
import { listSaleDays } from '../../db/saleDays';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { formatWon } from '../../utils/money';
import MenuSheet from '../MenuSheet';
import PillChip from '../PillChip';

/** Chooses one of the booth's sale days, or null for all days. It is hidden while there is nothing to choose. */
export default function DayFilterChip({ boothId, day, onChange }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const formatDateAs = useDateFormatter();
  const today = useToday();
  const { data: saleDays = [] } = useDatabaseQuery(listSaleDays, { boothId });

  function describeDay(value, patternName) {
    if (value === null) return t('common.allDays');
    return value === today ? t('common.today') : formatDateAs(patternName, value);
  }

  async function chooseDay() {
    const dayOptions = saleDays.map((saleDay) => ({
      value: saleDay.day,
      label: describeDay(saleDay.day, 'weekdayDate'),
      description: `${t('common.saleCount', { count: saleDay.saleCount })} · ${formatWon(saleDay.revenue)}`,
    }));
    const options = [{ value: null, label: t('common.allDays') }, ...dayOptions];
    const chosenDay = await openOverlay(MenuSheet, { title: t('stats.dayFilterTitle'), options, selectedValue: day });
    if (chosenDay !== undefined) onChange(chosenDay);
  }

  if (saleDays.length === 0 && day === null) return null;
  return <PillChip label={describeDay(day, 'monthDay')} trailingIcon="chevron-down" onPress={chooseDay} />;
}
