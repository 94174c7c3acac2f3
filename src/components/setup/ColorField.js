import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, productColors, radii, sizes, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import AppIcon from '../AppIcon';
import FieldFrame from '../FieldFrame';
import PressableArea from '../PressableArea';

const RING_SIZE = 44;
const RING_WIDTH = 2;
// The ring and its gap extend into the page padding, so that the swatches line up with the other fields.
const RING_INSET = 2 * RING_WIDTH;
const SINGLE_ROW_MIN_WIDTH = productColors.length * RING_SIZE + 2 * (space.page - RING_INSET);

/** A single choice among the product colors: one row of circles, or two rows of pills on a narrow screen. */
export default function ColorField({ label, value, onChange, disabled }) {
  const { t } = useTranslation();
  const isSingleRow = useViewport().width >= SINGLE_ROW_MIN_WIDTH;

  return (
    <FieldFrame label={label} style={styles.frame}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {productColors.map(({ name, color }) => (
          <PressableArea
            key={name}
            role="radio"
            aria-label={t(`productColors.${name}`)}
            aria-checked={color === value}
            disabled={disabled}
            hitSlop={(sizes.touchTarget - RING_SIZE) / 2}
            onPress={() => onChange(color)}
            style={[styles.target, !isSingleRow && styles.quarterTarget, disabled && styles.disabled]}
          >
            <View style={[styles.ring, color === value && { borderColor: color }]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <AppIcon name="checkmark" color={palette.inverse} />}
              </View>
            </View>
          </PressableArea>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0 },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    maxWidth: productColors.length * sizes.button,
    marginHorizontal: -RING_INSET,
  },
  target: { justifyContent: 'center', minWidth: RING_SIZE },
  quarterTarget: { width: '25%' },
  disabled: { opacity: 0.45 },
  ring: {
    height: RING_SIZE,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: palette.transparent,
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
