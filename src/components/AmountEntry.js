import { StyleSheet, View } from 'react-native';

import { palette, space } from '../constants/theme';
import { formatWon } from '../utils/money';
import AmountLine from './AmountLine';
import AppIcon from './AppIcon';
import AppText from './AppText';
import PressableArea from './PressableArea';
import { sharedStyles } from './sharedStyles';

/** A list row of a `picture` element, two lines of text and an amount. With `onPress` it is a button with a chevron. */
export default function AmountEntry({ picture, label, description, amount, amountColor, minLabelWidth = 64, onPress }) {
  const content = (
    <>
      {picture}
      <View style={sharedStyles.fill}>
        <AmountLine amount={amount} color={amountColor} minLabelWidth={minLabelWidth}>
          <View style={sharedStyles.fill}>
            <AppText weight="semibold">{label}</AppText>
            <AppText variant="small" color={palette.muted}>
              {description}
            </AppText>
          </View>
        </AmountLine>
      </View>
    </>
  );

  if (!onPress) return <View style={styles.entry}>{content}</View>;
  return (
    <PressableArea
      aria-label={`${label}, ${description}, ${formatWon(amount)}`}
      onPress={() => onPress()}
      style={styles.entry}
    >
      {content}
      <AppIcon name="chevron-forward" size={18} color={palette.muted} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
