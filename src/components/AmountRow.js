import { StyleSheet, View } from 'react-native';

import { palette, space } from '../constants/theme';
import AppText from './AppText';
import MoneyText from './MoneyText';

/** One line of a money calculation. `isTotal` marks the result line. */
export default function AmountRow({ label, amount, isTotal = false, color = palette.text }) {
  return (
    <View style={styles.row}>
      <AppText
        weight={isTotal ? 'bold' : 'regular'}
        color={isTotal ? palette.text : palette.secondary}
        style={styles.label}
      >
        {label}
      </AppText>
      <MoneyText
        amount={amount}
        variant={isTotal ? 'title' : 'body'}
        weight={isTotal ? 'bold' : 'semibold'}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  label: { flex: 1 },
});
