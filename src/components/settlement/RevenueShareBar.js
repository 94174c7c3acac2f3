import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import { getMemberColors } from '../../utils/colors';

/** A decorative bar with a segment for each member's total and a gray one for the undistributed amount. */
export default function RevenueShareBar({ members, settlement }) {
  const memberSegments = members.map((member, index) => ({
    key: member.id,
    amount: settlement.memberShares[index].total,
    color: getMemberColors(member.position).accent,
  }));
  const undistributedSegment = { key: 'undistributed', amount: settlement.undistributed, color: palette.border };
  const segments = [...memberSegments, undistributedSegment].filter((segment) => segment.amount > 0);

  return (
    <View aria-hidden style={[styles.bar, segments.length === 0 && styles.emptyBar]}>
      {segments.map(({ key, amount, color }) => (
        <View key={key} style={[styles.segment, { flexGrow: amount / settlement.revenue, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, marginTop: space.md, marginBottom: space.sm },
  emptyBar: { borderRadius: radii.pill, backgroundColor: palette.track },
  segment: { borderRadius: radii.pill },
});
