import { StyleSheet, View } from 'react-native';

import { maxFontScales, radii, space, tones } from '../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

export default function StatusBadge({ label, icon, tone = 'neutral', style }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <AppIcon name={icon} size={13} color={color} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
