import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, space, typography } from '../../constants/theme';
import { addQuickAmount, appendDigits, deleteLastDigit } from '../../domain/amountEntry';
import { formatInteger } from '../../utils/money';
import AppText from '../AppText';
import IconButton from '../IconButton';
import { calculateFittingFontSize } from '../MoneyText';
import PressableArea from '../PressableArea';

const UPPER_KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const BOTTOM_KEYS = ['000', '0'];

/**
 * A row of `preset` and ascending `quickAmounts` above a keypad. `preset` is `{ label, isSelected, onPress }`.
 * `onChangeEntry` is the state setter of an entry of domain/amountEntry.js.
 */
export default function AmountPad({ preset, quickAmounts, maxAmount, layout, onChangeEntry }) {
  const quickKeyWidth = (layout.contentWidth + layout.keyGap) / (quickAmounts.length + 1) - layout.keyGap;
  const quickFontSize = Math.min(
    typography.body.fontSize,
    calculateFittingFontSize(formatInteger(quickAmounts.at(-1)), quickKeyWidth - space.sm),
  );

  return (
    <>
      <View style={[styles.row, { gap: layout.keyGap }]}>
        <QuickKey {...preset} fontSize={quickFontSize} />
        {quickAmounts.map((amount) => (
          <QuickKey
            key={amount}
            label={formatInteger(amount)}
            fontSize={quickFontSize}
            onPress={() => onChangeEntry((entry) => addQuickAmount(entry, amount, maxAmount))}
          />
        ))}
      </View>
      <DigitKeypad maxAmount={maxAmount} layout={layout} onChangeEntry={onChangeEntry} />
    </>
  );
}

const DigitKeypad = memo(function DigitKeypad({ maxAmount, layout, onChangeEntry }) {
  const { t } = useTranslation();
  const rowStyle = [styles.row, { gap: layout.keyGap }];
  const keyStyle = [styles.key, { minHeight: layout.keyHeight }];

  function renderDigitKey(digits) {
    return (
      <PressableArea
        key={digits}
        onPress={() => onChangeEntry((entry) => appendDigits(entry, digits, maxAmount))}
        style={keyStyle}
      >
        <AppText variant="title" weight="semibold" maxFontSizeMultiplier={maxFontScales.fixed}>
          {digits}
        </AppText>
      </PressableArea>
    );
  }

  return (
    <View style={{ gap: layout.keyGap }}>
      {UPPER_KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={rowStyle}>
          {keys.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {BOTTOM_KEYS.map(renderDigitKey)}
        <IconButton
          icon="backspace-outline"
          label={t('checkout.deleteDigit')}
          onPress={() => onChangeEntry(deleteLastDigit)}
          style={keyStyle}
        />
      </View>
    </View>
  );
});

function QuickKey({ label, fontSize, isSelected = false, onPress }) {
  return (
    <PressableArea onPress={onPress} style={[styles.key, styles.quickKey, isSelected && styles.selectedQuickKey]}>
      <AppText
        weight="bold"
        color={isSelected ? palette.roseDark : palette.text}
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={{ fontSize }}
      >
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: palette.inset,
  },
  quickKey: { borderWidth: 1, borderColor: palette.divider, backgroundColor: palette.card },
  selectedQuickKey: { borderWidth: 2, borderColor: palette.rose, backgroundColor: palette.roseTint },
});
