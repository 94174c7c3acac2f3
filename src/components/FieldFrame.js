import { StyleSheet, View } from 'react-native';

import { palette, space } from '../constants/theme';
import AppText from './AppText';

/** Draws `label` above a form control, and `error` or else `hint` below it. */
export default function FieldFrame({ label, error, hint, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="small" color={palette.error}>
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="small" color={palette.muted}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs + 2 },
});
