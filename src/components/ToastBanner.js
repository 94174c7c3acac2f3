import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { elevations, maxFontScales, palette, radii, sizes, space } from '../constants/theme';
import { useCurrentToast, useToastActions } from '../context/ToastContext';
import AppIcon from './AppIcon';
import AppText from './AppText';
import PressableArea from './PressableArea';

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: palette.successOnDark },
  warning: { name: 'information-circle', color: palette.warningOnDark },
  error: { name: 'alert-circle', color: palette.errorOnDark },
};

/** Draws the current toast over the header, where it covers no tile. A tap on its text dismisses it. */
export default function ToastBanner() {
  const toast = useCurrentToast();
  const { hideToast } = useToastActions();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
  }, [toast]);

  if (!toast) return null;
  const { title, message, tone = 'success', actionLabel, onAction } = toast;

  function handleActionPress() {
    hideToast();
    onAction();
  }

  return (
    <View style={[styles.positioner, { top: insets.top }]}>
      <View role="status" style={styles.toast}>
        <PressableArea onPress={hideToast} style={styles.body}>
          <AppIcon size={26} {...TONE_ICONS[tone]} />
          <View style={styles.text}>
            <AppText weight="bold" color={palette.inverse} maxFontSizeMultiplier={maxFontScales.fixed}>
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText variant="small" color={palette.inverseSecondary} maxFontSizeMultiplier={maxFontScales.fixed}>
                {message}
              </AppText>
            )}
          </View>
        </PressableArea>
        {onAction && (
          <PressableArea onPress={handleActionPress} style={styles.action}>
            <AppText weight="bold" color={palette.roseOnDark} maxFontSizeMultiplier={maxFontScales.fixed}>
              {actionLabel}
            </AppText>
          </PressableArea>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  positioner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    marginTop: 2,
    borderRadius: radii.card,
    backgroundColor: palette.text,
    ...elevations.floating,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs + 2,
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
});
