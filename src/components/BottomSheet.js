import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, sizes, space } from '../constants/theme';
import { CurrentOverlayContext } from '../context/OverlayContext';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useSheetMotion } from '../hooks/useSheetMotion';
import AppText from './AppText';

/**
 * The root of every overlay. `children` scroll, between a fixed header (`title`, `header`) and a fixed `footer`.
 * Without `title`, pass `label` as the accessible name. With `isScrollable` false, `children` is the sheet's own list.
 * The backdrop, a downward drag and Android's Back dismiss it, unless `canDismiss()` resolves with a falsy value.
 */
export default function BottomSheet({
  title,
  label = title,
  header,
  footer,
  isScrollable = true,
  canDismiss,
  contentStyle,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isTopmost, isClosing, closeOverlay, removeOverlay } = useContext(CurrentOverlayContext);

  async function dismissSheet() {
    if (!canDismiss || (await canDismiss())) closeOverlay();
  }

  const { dragGesture, backdropStyle, panelStyle } = useSheetMotion({
    isClosing,
    onExitEnd: removeOverlay,
    onDragDismiss: dismissSheet,
  });

  useAndroidBackButton(isTopmost, dismissSheet);

  useEffect(() => {
    if (isTopmost) AccessibilityInfo.announceForAccessibility(label);
  }, [isTopmost, label]);

  return (
    <View aria-hidden={!isTopmost} style={[StyleSheet.absoluteFill, isClosing && styles.closing]}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.positioner, { paddingTop: insets.top + space.sm }]}>
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={dismissSheet}
          style={[styles.panel, { paddingBottom: Math.max(insets.bottom, space.md) }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {Boolean(title) && (
                <AppText role="heading" variant="title" numberOfLines={2}>
                  {title}
                </AppText>
              )}
              {header}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'box-only' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.backdrop },
  positioner: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  header: { minHeight: space.xxl, paddingHorizontal: space.page, paddingBottom: space.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.sm,
    marginBottom: space.md,
    borderRadius: radii.pill,
    backgroundColor: palette.border,
  },
  content: { gap: space.md, paddingHorizontal: space.page },
  footer: { gap: space.xs, paddingHorizontal: space.page, paddingTop: space.md },
});
