import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import AppText from '../AppText';
import MemberAvatar from '../MemberAvatar';

const AVATAR_SIZE = 30;
const MAX_CIRCLE_COUNT = 4;

/** Decorative avatars of `members`. When they do not all fit, the last circle counts the rest. */
export default function MemberAvatarRow({ members }) {
  const visibleMembers = members.length > MAX_CIRCLE_COUNT ? members.slice(0, MAX_CIRCLE_COUNT - 1) : members;
  const overflowCount = members.length - visibleMembers.length;

  return (
    <View aria-hidden style={styles.row}>
      {visibleMembers.map((member) => (
        <MemberAvatar key={member.id} member={member} size={AVATAR_SIZE} />
      ))}
      {overflowCount > 0 && (
        <View style={styles.overflow}>
          <AppText variant="caption" weight="bold" color={palette.secondary} allowFontScaling={false}>
            {`+${overflowCount}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  overflow: {
    minWidth: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.inset,
  },
});
