import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, sizes, space } from '../constants/theme';
import { CurrentOverlayContext } from '../context/OverlayContext';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useSheetMotion } from '../hooks/useSheetMotion';
import AppText from './AppText';
import FormScrollView from './FormScrollView';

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
  const bottomPadding = useBottomPadding();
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
    <View
      collapsable={false}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={dismissSheet}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <View style={[styles.positioner, { paddingTop: insets.top + space.sm }]}>
        <Animated.View
          role="dialog"
          aria-label={label}
          style={[styles.panel, { paddingBottom: bottomPadding }, panelStyle]}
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
            <FormScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, contentStyle]}>
              {children}
            </FormScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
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
