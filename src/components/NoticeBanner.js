import { StyleSheet, View } from 'react-native';

import { radii, space, tones } from '../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import PressableArea from './PressableArea';

export default function NoticeBanner({
  message,
  icon = 'alert-circle',
  tone = 'warning',
  actionLabel,
  onAction,
  style,
}) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tint }, style]}>
      <AppIcon name={icon} size={18} color={color} />
      <AppText role="alert" variant="label" color={color} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <PressableArea onPress={() => onAction()} style={styles.action}>
          <AppText variant="label" weight="bold" color={color} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: space.sm + 2 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
