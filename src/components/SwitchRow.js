import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { durations, elevations, palette, radii, space } from '../constants/theme';
import PressableArea from './PressableArea';
import RowText from './RowText';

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
      <RowText label={label} description={description} variant={labelVariant} style={styles.text} />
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
