import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fontFamilies, maxFontScales, palette, sizes, space, typography } from '../constants/theme';
import { countCodePoints, normalizeText } from '../utils/text';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import { sharedStyles } from './sharedStyles';

/**
 * A controlled text input. Without `label`, pass `aria-label`. `prefix` and `suffix` are strings drawn inside the box.
 * `counterLimit` shows a length counter and never blocks typing, because a native limit breaks Hangul composition.
 * With `isErrorTextHidden`, `error` only marks the box: the caller draws the message, such as under a row of fields.
 */
export default function TextField({
  label,
  error,
  isErrorTextHidden = false,
  hint,
  prefix,
  suffix,
  counterLimit,
  value,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} error={isErrorTextHidden ? undefined : error} hint={hint} style={style}>
      <View
        style={[
          sharedStyles.fieldBox,
          isFocused && styles.focusedBox,
          Boolean(error) && sharedStyles.invalidFieldBox,
          inputProps.readOnly && styles.readOnlyBox,
        ]}
      >
        {Boolean(prefix) && <AppText color={value === '' ? palette.muted : palette.text}>{prefix}</AppText>}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          value={value}
          placeholderTextColor={palette.muted}
          cursorColor={palette.rose}
          maxFontSizeMultiplier={maxFontScales.default}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <AppText variant="small" color={palette.muted}>
            {suffix}
          </AppText>
        )}
        {counterLimit !== undefined && value !== '' && <LengthCounter text={value} limit={counterLimit} />}
      </View>
    </FieldFrame>
  );
}

function LengthCounter({ text, limit }) {
  const length = countCodePoints(normalizeText(text));
  return (
    <AppText variant="caption" color={length > limit ? palette.error : palette.muted}>
      {`${length}/${limit}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  focusedBox: { borderColor: palette.rose },
  readOnlyBox: { backgroundColor: palette.inset },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palette.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: 84, paddingVertical: space.md, textAlignVertical: 'top' },
});
