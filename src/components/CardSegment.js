import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../constants/theme';
import Divider from './Divider';

/** One row of a virtualized list. Consecutive segments draw a single card with dividers. */
export default function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: space.lg, backgroundColor: palette.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
