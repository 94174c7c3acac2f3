import { StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import FieldFrame from './FieldFrame';
import PillChip from './PillChip';

/** A labelled single choice among `options` of `{ value, label }`, drawn as wrapping chips. */
export default function ChoiceField({ label, options, value, onChange, error, hint, disabled }) {
  return (
    <FieldFrame label={label} error={error} hint={hint} style={styles.frame}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <PillChip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
