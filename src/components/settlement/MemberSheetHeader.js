import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import AppText from '../AppText';
import MemberAvatar from '../MemberAvatar';
import { sharedStyles } from '../sharedStyles';

export default function MemberSheetHeader({ member }) {
  return (
    <View style={styles.header}>
      <MemberAvatar member={member} size={44} />
      <AppText role="heading" variant="title" style={sharedStyles.fill}>
        {member.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingBottom: space.xs },
});
