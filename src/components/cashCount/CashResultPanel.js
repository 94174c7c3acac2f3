import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, space, tones } from '../../constants/theme';
import AppText from '../AppText';
import { describeCashDifference } from './describeCashDifference';

/** Shows `countedTotal` and how it compares with the expected total. Both props are null before a count. */
export default function CashResultPanel({ countedTotal, difference, style }) {
  const { t } = useTranslation();
  const { label, tone } = describeCashDifference(t, difference);
  const { color, tint } = tones[tone];

  return (
    <View aria-live="polite" style={[styles.panel, { backgroundColor: tint }, style]}>
      {countedTotal !== null && (
        <AppText variant="label" color={color} isTabular>
          {t('cashCount.countedTotal', { countedTotal })}
        </AppText>
      )}
      <AppText variant="heading" color={color} isTabular>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
  },
});
