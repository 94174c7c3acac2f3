import { ScrollView, StyleSheet, View } from 'react-native';

import { elevations, palette, radii, space, tones } from '../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import StallIllustration from './StallIllustration';

/** A picture, a sentence and, as `children`, the next actions. Without `icon`, the picture is the stall. */
export default function EmptyState({ icon, tone = 'rose', title, message, children }) {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {icon ? <IconIllustration icon={icon} tone={tone} /> : <StallIllustration />}
      <View style={styles.text}>
        <AppText role="heading" variant={icon ? 'title' : 'figure'} isCentered>
          {title}
        </AppText>
        <AppText color={palette.secondary} isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

function IconIllustration({ icon, tone }) {
  return (
    <View style={[styles.halo, { backgroundColor: tones[tone].tint }]}>
      <View style={[styles.card, styles.backCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <AppIcon name={icon} size={36} color={tone === 'rose' ? palette.rose : tones[tone].color} />
      </View>
      <View style={[styles.dot, styles.topDot]} />
      <View style={[styles.dot, styles.bottomDot]} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  text: { gap: space.sm, width: '100%', maxWidth: 300 },
  actions: { gap: space.sm, minWidth: 220, maxWidth: '100%', marginTop: space.xs },
  halo: { width: 128, height: 128, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  card: { width: 68, height: 68, borderRadius: radii.card, backgroundColor: palette.card },
  backCard: { position: 'absolute', opacity: 0.6, transform: [{ rotate: '14deg' }, { translateX: 6 }] },
  frontCard: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-6deg' }], ...elevations.card },
  dot: { position: 'absolute', borderRadius: radii.pill },
  topDot: { top: 10, right: 12, width: 16, height: 16, backgroundColor: palette.warningOnDark },
  bottomDot: { bottom: 16, left: 8, width: 11, height: 11, backgroundColor: palette.successOnDark },
});
