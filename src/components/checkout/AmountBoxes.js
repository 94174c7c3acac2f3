import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, space, tones, typography } from '../../constants/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import { calculateFittingFontSize } from '../MoneyText';

const BOX_PADDING = space.md + 2;

/** The `input` and the `result` of a keypad, side by side. Each is `{ label, amountText, tone?, icon? }`. */
export default function AmountBoxes({ input, result, layout }) {
  return (
    <View style={styles.row}>
      <AmountBox {...input} layout={layout} />
      <AmountBox {...result} layout={layout} />
    </View>
  );
}

// The label and the amount are one text element, so a screen reader says "short by 8,000" as one phrase.
function AmountBox({ label, amountText, tone, icon, layout }) {
  const { color, tint } = tones[tone] ?? {};
  const textWidth = (layout.contentWidth - space.sm) / 2 - 2 * BOX_PADDING;
  const fontSize = Math.min(typography[layout.amountVariant].fontSize, calculateFittingFontSize(amountText, textWidth));

  return (
    <View
      style={[styles.box, { minHeight: layout.amountBoxHeight }, tone && { borderColor: tint, backgroundColor: tint }]}
    >
      <AppText
        variant={tone ? 'label' : 'small'}
        color={color ?? palette.muted}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {`${label}\n`}
        <AppText
          variant={layout.amountVariant}
          color={color}
          isTabular
          maxFontSizeMultiplier={maxFontScales.fixed}
          style={{ fontSize }}
        >
          {amountText}
        </AppText>
      </AppText>
      {icon && <AppIcon name={icon} size={18} color={color} style={styles.icon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: BOX_PADDING - 1,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.card,
  },
  icon: { position: 'absolute', top: space.sm, right: space.sm + 2 },
});
