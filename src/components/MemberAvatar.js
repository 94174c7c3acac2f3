import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { getMemberColors } from '../utils/colors';
import { normalizeText, truncateCodePoints } from '../utils/text';
import AppIcon from './AppIcon';
import AppText from './AppText';

/** A decorative circle with the initial of `member.name`, colored by `member.position`. */
export default function MemberAvatar({ member, size = 36 }) {
  const { color, tint } = getMemberColors(member.position);
  const initial = truncateCodePoints(normalizeText(member.name), 1).toUpperCase();

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      {initial === '' ? (
        <AppIcon name="person" size={size * 0.45} color={color} />
      ) : (
        <AppText variant={size < 32 ? 'caption' : 'label'} weight="bold" color={color} allowFontScaling={false}>
          {initial}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
