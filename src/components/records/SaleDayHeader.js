import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { parseDay } from '../../utils/dates';
import { formatWon } from '../../utils/money';
import AppText from '../AppText';

/** `totals` is the element of `listSaleDays` for `day`. It is undefined while a new day's totals are loading. */
export default function SaleDayHeader({ day, totals }) {
  const { t } = useTranslation();
  const today = useToday();
  const isCurrentYear = parseDay(day).getFullYear() === parseDay(today).getFullYear();
  const dateText = useDateFormatter()(isCurrentYear ? 'weekdayDate' : 'fullDate', day);

  return (
    <View style={styles.header}>
      <AppText role="heading" weight="bold">
        {day === today ? `${t('common.today')} · ${dateText}` : dateText}
      </AppText>
      {totals && (
        <AppText variant="small" color={palette.muted}>
          {`${t('common.saleCount', { count: totals.saleCount })} · ${formatWon(totals.revenue)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xs,
    paddingBottom: space.sm,
    backgroundColor: palette.page,
  },
});
