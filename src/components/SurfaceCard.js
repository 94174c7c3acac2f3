import { StyleSheet, View } from 'react-native';

import { elevations, palette, radii, space } from '../constants/theme';

/** A white card. `isList` drops the vertical padding, for a card of ListRows. */
export default function SurfaceCard({ isList = false, style, ...props }) {
  return <View style={[styles.card, isList && styles.list, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    ...elevations.card,
  },
  list: { paddingVertical: 0 },
});
