import { StyleSheet, View } from 'react-native';

import { palette } from '../constants/theme';

export default function Divider({ style }) {
  return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: palette.inset },
});
