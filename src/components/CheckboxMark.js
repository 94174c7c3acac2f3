import { StyleSheet, View } from 'react-native';

import { palette } from '../constants/theme';
import AppIcon from './AppIcon';

/** The box of a checkbox. The row around it has the role and the checked state. */
export default function CheckboxMark({ isChecked }) {
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <AppIcon name="checkmark" size={17} color={palette.inverse} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.controlOutline,
    borderRadius: 6,
  },
  checked: { borderColor: palette.rose, backgroundColor: palette.rose },
});
