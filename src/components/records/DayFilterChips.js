import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import ChipRow from '../ChipRow';
import PillChip from '../PillChip';
import { sharedStyles } from '../sharedStyles';

/** A choice among all days (null), today and the other days of `saleDays`. */
export default function DayFilterChips({ saleDays, selectedDay, onSelect }) {
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();
  const today = useToday();
  const options = [
    { day: null, label: t('common.allDays') },
    { day: today, label: t('common.today') },
    ...saleDays.filter(({ day }) => day !== today).map(({ day }) => ({ day, label: formatDateAs('weekdayDate', day) })),
  ];

  return (
    <View role="radiogroup" aria-label={t('records.dayFilter')} style={sharedStyles.centeredColumn}>
      <ChipRow>
        {options.map(({ day, label }) => (
          <PillChip key={String(day)} label={label} isSelected={day === selectedDay} onPress={() => onSelect(day)} />
        ))}
      </ChipRow>
    </View>
  );
}
