import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import NoticeBanner from '../NoticeBanner';
import { sharedStyles } from '../sharedStyles';

/** Says what a buyer saves on one set, or warns that the price would never be used. */
export default function SavingsNote({ minSaving, maxSaving }) {
  const { t } = useTranslation();

  if (maxSaving === 0) return <NoticeBanner message={t('offers.problems.no_saving')} />;
  return (
    <View style={styles.note}>
      <AppIcon name="pricetag" size={15} color={palette.success} />
      <AppText variant="label" color={palette.success} style={sharedStyles.fill}>
        {t(minSaving === maxSaving ? 'offers.saves' : 'offers.savesUpTo', { amount: maxSaving })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
