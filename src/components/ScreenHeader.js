import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, palette, sizes, space } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** The white bar at the top of a screen. `isModal` draws a close cross instead of a back chevron. */
export default function ScreenHeader({ title, subtitle, isModal = false, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top, minHeight: insets.top + sizes.header }]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        size={26}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.fixed}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color={palette.muted}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.card,
  },
  titles: { flex: 1, marginRight: space.sm },
});
