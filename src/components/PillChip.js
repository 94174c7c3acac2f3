import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, sizes, space } from '../constants/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import PressableArea from './PressableArea';

const VARIANTS = {
  outline: { color: palette.secondary, backgroundColor: palette.card, borderColor: palette.divider },
  tinted: { color: palette.roseDark, backgroundColor: palette.roseTint, borderColor: palette.roseTint },
  selected: { color: palette.inverse, backgroundColor: palette.rose, borderColor: palette.rose },
};

/**
 * A small pill. It is a button, or one choice of several (role 'radio') when `isSelected` is a boolean.
 * `variant` is 'outline' or, for a header action, 'tinted'.
 */
export default function PillChip({
  label,
  icon,
  iconColor,
  trailingIcon,
  variant = 'outline',
  isSelected,
  isBusy = false,
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { color, backgroundColor, borderColor } = VARIANTS[isSelected ? 'selected' : variant];

  return (
    <PressableArea
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
      {...props}
    >
      <View style={[styles.pill, { backgroundColor, borderColor }]}>
        {isBusy && <ActivityIndicator size="small" color={color} aria-hidden />}
        {icon && !isBusy && <AppIcon name={icon} size={17} color={iconColor ?? color} />}
        {label !== undefined && (
          <AppText
            variant="label"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
        {trailingIcon && <AppIcon name={trailingIcon} size={15} color={color} />}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  disabled: { opacity: 0.45 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    minHeight: sizes.chip,
    paddingHorizontal: space.md + 2,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
