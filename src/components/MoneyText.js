import { PixelRatio, StyleSheet } from 'react-native';

import { maxFontScales, typography } from '../constants/theme';
import { formatWon } from '../utils/money';
import AppText from './AppText';

// Advance widths of Pretendard Bold with tabular numerals, in em, rounded up.
const DIGIT_WIDTH_EM = 0.68;
const SYMBOL_WIDTHS_EM = { '₩': 1.05, ',': 0.32 };

/** An amount in won that is never truncated. With `maxWidth`, the font shrinks until the amount fits on one line. */
export default function MoneyText({ amount, variant = 'body', weight = 'bold', maxWidth, style, ...props }) {
  const text = formatWon(amount);
  const fontSize = maxWidth && Math.min(typography[variant].fontSize, calculateFittingFontSize(text, maxWidth));

  return (
    <AppText
      variant={variant}
      weight={weight}
      isTabular
      maxFontSizeMultiplier={maxFontScales.fixed}
      style={[styles.amount, fontSize && { fontSize }, style]}
      {...props}
    >
      {text}
    </AppText>
  );
}

/** Returns the largest font size at which the formatted number `text` is at most `maxWidth` wide. */
export function calculateFittingFontSize(text, maxWidth) {
  const widthEm = Array.from(text).reduce((sum, character) => sum + (SYMBOL_WIDTHS_EM[character] ?? DIGIT_WIDTH_EM), 0);
  return maxWidth / widthEm / Math.min(PixelRatio.getFontScale(), maxFontScales.fixed);
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, letterSpacing: -0.4 },
});
