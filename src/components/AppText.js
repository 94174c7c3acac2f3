import { StyleSheet, Text } from 'react-native';

import { fontFamilies, maxFontScales, palette, typography } from '../constants/theme';

/** `variant` is a key of `typography`, `weight` a key of `fontFamilies`, and `color` a value of `palette`. */
export default function AppText({
  variant = 'body',
  weight,
  color = palette.text,
  isCentered,
  isTabular,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.default}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles[variant],
        { color },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
