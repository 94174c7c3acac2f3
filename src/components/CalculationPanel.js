import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../constants/theme';
import AmountRow from './AmountRow';
import Divider from './Divider';

/** Draws `terms` of `{ operator?, label, amount }` above their `result` of `{ label, amount, color? }`. */
export default function CalculationPanel({ terms, result, style }) {
  return (
    <View style={[styles.panel, style]}>
      {terms.map(({ operator, label, amount }) => (
        <AmountRow key={label} label={operator ? `${operator} ${label}` : label} amount={amount} />
      ))}
      <Divider style={styles.divider} />
      <AmountRow isTotal {...result} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    backgroundColor: palette.page,
  },
  divider: { marginVertical: space.sm, backgroundColor: palette.divider },
});
