import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import AppText from '../AppText';
import IconCircle from '../IconCircle';

/** Fills the checkout's panel for a method that has nothing to enter. `children` is its action. */
export default function MessagePanel({ icon, tone, title, message, children }) {
  return (
    <View style={styles.panel}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" color={palette.secondary} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: palette.page,
  },
  text: { gap: space.xs, maxWidth: 280 },
});
