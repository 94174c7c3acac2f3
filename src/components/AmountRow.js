import { StyleSheet, View } from 'react-native';

import { palette, space } from '../constants/theme';
import AmountLine from './AmountLine';
import AppText from './AppText';

/** One line of a money calculation. `isTotal` marks the result line. */
export default function AmountRow({ label, amount, isTotal = false, color }) {
  return (
    <View style={styles.row}>
      <AmountLine
        amount={amount}
        variant={isTotal ? 'title' : 'body'}
        weight={isTotal ? 'bold' : 'semibold'}
        color={color}
      >
        <AppText
          weight={isTotal ? 'bold' : 'regular'}
          color={isTotal ? palette.text : palette.secondary}
          style={styles.label}
        >
          {label}
        </AppText>
      </AmountLine>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  label: { flexShrink: 1 },
});
