import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { durations, elevations, palette, radii, space } from '../constants/theme';
import AppText from './AppText';
import PressableArea from './PressableArea';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

/** A labelled switch whose whole row is the target. */
export default function SwitchRow({ label, description, labelVariant = 'body', value, onChange, disabled, style }) {
  return (
    <PressableArea
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText variant={labelVariant} weight="semibold">
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="small" color={palette.muted}>
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.activeTrack, disabled && styles.disabled]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: durations.exitMs,
            },
          ]}
        />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  // No flexGrow: Yoga would stretch a content-sized row to its parent's full width.
  text: { flexShrink: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: palette.border,
  },
  activeTrack: { backgroundColor: palette.rose },
  disabled: { opacity: 0.45 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
    ...elevations.card,
  },
});
