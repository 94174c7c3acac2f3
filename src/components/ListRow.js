import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '../constants/theme';
import AppIcon from './AppIcon';
import PressableArea from './PressableArea';
import RowText from './RowText';

/** A row of a card or a menu. `children` are drawn at its end. With `onPress` it is a button with a chevron. */
export default function ListRow({
  icon,
  label,
  description,
  color,
  hasChevron = true,
  disabled,
  onPress,
  children,
  ...props
}) {
  const content = (
    <>
      {icon && <AppIcon name={icon} size={22} color={color} />}
      <RowText label={label} description={description} color={color} style={styles.text} />
      {children}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableArea
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
      {...props}
    >
      {content}
      {hasChevron && <AppIcon name="chevron-forward" size={18} color={palette.muted} />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.button,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.45 },
});
