import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, sizes, space } from '../../constants/theme';
import { usePlan } from '../../context/PlanContext';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import PillChip from '../PillChip';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';

export default function BoothListHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPaid } = usePlan();
  const planName = t(isPaid ? 'booths.paidPlan' : 'booths.freePlan');

  return (
    <View style={[sharedStyles.centeredColumn, styles.header]}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={maxFontScales.fixed} style={sharedStyles.fill}>
        {t('booths.title')}
      </AppText>
      <PillChip
        icon="sparkles"
        iconColor={palette.rose}
        label={planName}
        aria-label={t('booths.planLabel', { planName })}
        onPress={() => navigation.navigate('Plan')}
      />
      <PressableArea
        aria-label={t('booths.settings')}
        onPress={() => navigation.navigate('AppSettings')}
        style={styles.settingsButton}
      >
        <View style={styles.settingsCircle}>
          <AppIcon name="settings-outline" />
        </View>
      </PressableArea>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingLeft: space.page + space.xs,
    paddingRight: space.page,
  },
  settingsButton: { alignItems: 'flex-end', justifyContent: 'center' },
  settingsCircle: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
});
