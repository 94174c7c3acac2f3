import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { elevations, maxFontScales, palette, radii, sizes, space } from '../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

const VARIANTS = {
  primary: { color: palette.inverse, fill: palette.rose, pressedFill: palette.roseDark, elevation: elevations.accent },
  secondary: { color: palette.roseDark, fill: palette.roseTint, pressedFill: palette.roseSoft },
  neutral: { color: palette.text, fill: palette.inset, pressedFill: palette.divider },
  danger: { color: palette.inverse, fill: palette.error, pressedFill: palette.errorDark },
  text: { color: palette.rose, fill: palette.transparent, pressedFill: palette.roseSoft },
  dangerText: { color: palette.error, fill: palette.transparent, pressedFill: palette.errorTint },
};
const DISABLED_FILLED = { color: palette.muted, fill: palette.divider };
const DISABLED_TEXT = { color: palette.muted, fill: palette.transparent };

export default function ActionButton({
  label,
  icon,
  variant = 'primary',
  disabled = false,
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const isTextOnly = VARIANTS[variant].fill === palette.transparent;
  const disabledAppearance = isTextOnly ? DISABLED_TEXT : DISABLED_FILLED;
  const { color, fill, pressedFill = fill, elevation } = disabled ? disabledAppearance : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isTextOnly && styles.textOnly,
        elevation,
        { backgroundColor: pressed ? pressedFill : fill },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isBusy && <AppIcon name={icon} color={color} />}
      <AppText
        variant="heading"
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  textOnly: { minHeight: sizes.touchTarget, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
