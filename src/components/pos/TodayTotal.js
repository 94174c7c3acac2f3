import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, space } from '../../constants/theme';
import { getDayTotals } from '../../db/saleDays';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useToday } from '../../hooks/useToday';
import { formatWon } from '../../utils/money';
import AppText from '../AppText';
import MoneyText from '../MoneyText';

const MAX_AMOUNT_WIDTH = 130;

export default function TodayTotal({ boothId }) {
  const { t } = useTranslation();
  const { data: totals, error } = useDatabaseQuery(getDayTotals, { boothId, day: useToday() });

  if (error || !totals) return null;
  return (
    <View accessible role="group" aria-label={`${t('common.today')} ${formatWon(totals.revenue)}`} style={styles.total}>
      <AppText variant="caption" color={palette.muted} maxFontSizeMultiplier={maxFontScales.fixed}>
        {t('common.today')}
      </AppText>
      <MoneyText amount={totals.revenue} maxWidth={MAX_AMOUNT_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end', paddingRight: space.xs },
});
