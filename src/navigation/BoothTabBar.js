import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import PressableArea from '../components/PressableArea';
import { sharedStyles } from '../components/sharedStyles';
import { maxFontScales, palette, space } from '../constants/theme';

const TAB_ICONS = {
  PointOfSale: 'calculator',
  Setup: 'grid',
  Records: 'receipt',
  Stats: 'stats-chart',
  Pickups: 'qr-code',
};

export default function BoothTabBar({ state, navigation, insets }) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[sharedStyles.centeredColumn, styles.tabs]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected ? palette.rose : palette.muted;
  const icon = TAB_ICONS[routeName];

  return (
    <PressableArea role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <AppIcon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {t(`tabs.${routeName}`)}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: palette.divider, backgroundColor: palette.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: space.xs + 2 },
});
