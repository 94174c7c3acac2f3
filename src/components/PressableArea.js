import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../constants/theme';

/** A Pressable with the minimum target size and press feedback. */
export default function PressableArea({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
