import { StyleSheet, View } from 'react-native';

import { palette, radii } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';

const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];
const MAX_WIDTH_RATIO = 0.64;
const MAX_HEIGHT_RATIO = 0.34;

/** Four corners that show where to hold the QR. The whole photo is decoded, not only this square. */
export default function ViewfinderFrame({ hasError }) {
  const { width, height } = useViewport();
  const size = Math.round(Math.min(width * MAX_WIDTH_RATIO, height * MAX_HEIGHT_RATIO));

  return (
    <View style={{ width: size, height: size }}>
      {CORNER_ROTATIONS.map((rotate) => (
        <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
          <View style={[styles.corner, hasError && styles.errorCorner]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    width: 44,
    height: 44,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: radii.card,
    borderColor: palette.rose,
  },
  errorCorner: { borderColor: palette.warningOnDark },
});
