import { StyleSheet } from 'react-native';

import { palette } from '../constants/theme';
import AppIcon from './AppIcon';
import PressableArea from './PressableArea';

export default function IconButton({ icon, label, size = 24, color = palette.text, disabled, onPress, style }) {
  return (
    <PressableArea aria-label={label} disabled={disabled} onPress={() => onPress()} style={[styles.button, style]}>
      <AppIcon name={icon} size={size} color={disabled ? palette.border : color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
