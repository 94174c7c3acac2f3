import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../constants/theme';
import AppIcon from './AppIcon';

export default function IconCircle({ icon, tone = 'rose', size = 40 }) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <AppIcon name={icon} size={Math.round(size * 0.46)} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
