import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, space } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';
import KeyboardAvoidingArea from './KeyboardAvoidingArea';
import ScreenHeader from './ScreenHeader';
import { sharedStyles } from './sharedStyles';

/**
 * The frame of a stack screen: a header, `children`, and a `footer` for the main action that stays above the keyboard.
 * Other props go to ScreenHeader.
 */
export default function ScreenLayout({ footer, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();

  return (
    <KeyboardAvoidingArea style={sharedStyles.fill}>
      <ScreenHeader {...headerProps} />
      <View style={[sharedStyles.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
          <View style={[sharedStyles.centeredColumn, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.divider, backgroundColor: palette.card },
  footerContent: { gap: space.xs, paddingHorizontal: space.page },
});
