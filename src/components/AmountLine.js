import { StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import MoneyText from './MoneyText';

/**
 * A row of `children` with an amount at its end. The amount moves to a second line when it would leave `children`
 * less than `minLabelWidth`. Other props go to MoneyText.
 */
export default function AmountLine({ minLabelWidth = 100, children, ...moneyProps }) {
  return (
    <View style={styles.line}>
      <View style={[styles.label, { flexBasis: minLabelWidth }]}>{children}</View>
      <MoneyText {...moneyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
});
